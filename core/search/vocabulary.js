// The words that search knows before a campus has written any of its own.
//
// MODEL-WRITTEN: a language model wrote this file from general knowledge of British, American and Australian
// hospitals. No clinician has checked it. Have yours read it, the emergency phrases above all, and change what is wrong
// for your hospital.
//
// Every list is separated by commas. Capitals, accents, hyphens, spaces, plurals, "and", "of", "the", British against
// American spelling, and -ologist against -ology make no difference, so one form of each is enough. Nor do the
// PLACE_KINDS: "eye clinic" also stands for Eye Unit, Eye Department and plain "eye".
//
//   names      What the sign might say. Any of them finds a place that bears any other.
//   words      What people type when they want it. These lead to the service, and never the other way.
//   partOf     The wider services that this is a branch of, each by its first name. A search for one of those lists
//              this place too, after the general one.
//   otherwise  Where to send people when the hospital has no such place, best first, each by its first name. If it is
//              left out, partOf is used. With neither, search finds nothing, which is better than the wrong door.
//   madeOf     In place of otherwise, for a service whose parts may each have their own sign. All of them are listed.
//   byReferral True for a clinic that is named for an emergency and does not take one.

// ---------------------------------------------------------------------------------------------------------------------
// Emergencies
// ---------------------------------------------------------------------------------------------------------------------

/**
 * These raise the Emergency card. Every word of a phrase must be typed, close together and in any order. A slash
 * offers a choice: "chest pain/hurts" matches "chest pain", "pain in my chest" and "my chest hurts". By the SAME_WORDS,
 * "not" also stands for "can't", "won't" and the like, and "myself" for "himself" and "herself".
 */
export const EMERGENCY_PHRASES = {
  callsForHelp: `
    call/need/get/send/phone/ring ambulance/ambo/paramedic, urgent/urgently/immediately help, life threatening, dying,
    SOS, doctor/medic immediately, he's/she's dead, agony,
    severe/unbearable/excruciating/agonising/extreme/terrible/worst/screaming pain`,
  chest: `
    chest painful/hurts/hurting/tight/tightness/tightening/pressure/crushing/crushed/heavy/heaviness/ache/aching,
    chest clutching/clutched/clutch/gripping/grabbing/grabbed/holding/squeezing/burning/discomfort/elephant,
    heart attack/stopped/stopping/pain/hurts/hurting/racing/pounding, heart not beating, heartattack, cardiac arrest,
    no/not/weak pulse/heartbeat, pain spreading/radiating/shooting arm/jaw, pain down left arm`,
  breathing: `
    not/stopped/stops/difficulty/difficult/trouble/struggling/struggle/hard/hardly/barely breathe/breathing/breath,
    short/shortness/out/fighting breath, laboured/shallow/noisy/funny/gurgling breathing, very/suddenly breathless,
    not/fighting/struggling air, gasping, choking/choked/choke, suffocating/suffocated, drowning/drowned, strangled,
    wheezing badly/bad/not, stuck throat/airway/windpipe, blocked airway, asthma attack,
    inhaler/puffer not working/helping,
    blue/purple/grey lips/turning/turned/gone, going/face blue, baby is/looks/went blue`,
  stroke: `
    having stroke, face/facial/mouth/smile droop/drooping/drooped/droopy/dropped/fallen/numb/lopsided/sagging/crooked,
    slurred/slurring/slurs, garbled/jumbled/muddled speech/words, side/arm weak/weakness/numb/numbness/limp,
    not move, not feel/lift/raise arm/leg/face/side, paralysed/paralyzed, worst/thunderclap/severe/blinding headache,
    sudden/suddenly confusion/confused/weak/weakness/numb/numbness/headache/dizzy/dizziness/pain,
    suddenly/properly not speak/talk/walk/stand, not get words out`,
  sight: `
    sudden/suddenly blind/blindness/vision/sight/eyesight, gone/went blind, lost vision/sight/eyesight,
    suddenly/sudden not see, not see out eye, not see anything,
    eye bleach/acid/chemical/superglue/metal/firework/punctured/pierced`,
  bleeding: `
    bleeding/bleed/bled heavy/heavily/badly/bad/severe/severely/lot/loads/uncontrolled/profusely/everywhere/out/death,
    bleeding/bleed/nosebleed stop/stopping/stopped, blood not stop/stopping, haemorrhage/haemorrhaging,
    blood vomiting/vomited/vomit/coughing/coughed/cough/throwing/threw/puking/spitting/losing/loss,
    blood everywhere/pouring/gushing/spurting/squirting/soaking/soaked/pool/covered, lot/loads/much blood`,
  overdoseAndPoisoning: `
    overdose/overdosed/overdosing/OD/ODed, poisoned/poisoning, carbon monoxide, inhaled/inhalation/breathed smoke/fumes,
    many/much pills/tablets/paracetamol/Tylenol/Panadol/painkillers/insulin/medicine/medication/meds/drugs,
    took/taken/swallowed/ate/eaten all/whole/bottle/packet/box/handful/loads/lots pills/tablets/paracetamol/Tylenol,
    took/taken/swallowed/ate/eaten all/whole/bottle/packet/box/handful/loads/lots Panadol/painkillers/meds/medication,
    swallowed/drank/drunk/ate/eaten/ingested battery/bleach/magnet/chemical/poison/detergent/antifreeze/cleaner/petrol,
    swallowed/drank/drunk/ate/eaten/ingested pills/tablets/medicine/medication/weedkiller/pesticide/pod/cleaning,
    drank/drunk/ate/eaten poisonous/toxic/dishwasher/laundry/mushroom/berries, took paracetamol/Tylenol/pills/tablets,
    swallowed coin/glass/needle/razor/liquid/something, snake/redback/funnel bite/bitten/bit, snakebite`,
  selfHarm: `
    suicidal, myself kill/killing/harm/harming/harmed/hurt/hurting/hang/hanging/hanged/hung/cut/cutting/top/unalive,
    want/wanted/wanna/going/gonna/ready/about die, wish/better/rather dead, want be dead, end/ending/take/taking life,
    end/ending it all, want/going/gonna end it, not want/wanna live/alive/living/exist, not want/wanna here anymore,
    no/nothing/not reason/point/worth live/living, nothing live, tired/sick living/alive,
    not go/carry on, not go/cope/take anymore,
    cut/cutting/slit/slashed wrist, commit/attempt/attempted/thinking/thoughts/considering suicide,
    jump/jumping/jumped roof/bridge, voices telling, mental crisis, self harming/harmed`,
  collapse: `
    unconscious, unresponsive, lifeless, not responding/responsive/respond/waking/wake/conscious/rouse,
    lost/losing/loss consciousness, collapsed/collapse/collapsing, passed/passing/blacked/blacking/knocked out,
    going/about/gonna pass out, fainted, slumped, keeled, diabetic coma, having hypo, ketoacidosis,
    very/dangerously low/high sugar, not moving`,
  seizures: `
    convulsion/convulsing/convulsed, seizing, having fit/seizure, shaking/jerking uncontrollably,
    foaming/frothing mouth, had/lasting/another fit, baby/newborn/infant/child/kid/toddler/son/daughter fit,
    is/he's/she's/started/keeps/still/stop/baby/child/toddler/son/daughter fitting`,
  falls: `
    fell/fallen/fall not up/stand, had/bad fall, lying/laying floor/ground,
    fell/fallen/fall stairs/ladder/roof/height/window/balcony/horse/downstairs,
    fell/fallen head/bleeding/floor/over/outside/corridor/park,
    someone/somebody/man/woman/lady/has/just fallen/fell`,
  burns: `
    severe/severely/bad/badly/serious/seriously/deep/chemical/acid/electrical burn/burned/burnt/scald, scalded,
    boiling/scalding water/oil/kettle/tea/fat, hot/kettle spilled/spilt/poured/splashed/oil, on/caught fire,
    baby/child/toddler/face burned/burnt, electrocuted, electric shock, struck lightning`,
  allergy: `
    anaphylactic, allergic/severe/bad reaction, throat/tongue/lips/airway closing/closed/swelling/swollen/swelled,
    face swelling/swelled, swelling/swollen/reaction peanut/nut/sting/stung/bee/wasp/shellfish, used/using epipen,
    stung/suddenly not swallow`,
  sepsis: `
    rash fade/fading/blanch/blanching/glass/purple, stiff neck fever/rash/temperature/light, mottled, septic shock,
    fever/temperature confused/confusion/drowsy/delirious/floppy, cold/pale/sweaty clammy`,
  cancerTreatment: `chemo/chemotherapy/neutropenic fever/feverish/temperature/shivering/shivery/unwell`,
  pregnancyAndBabies: `
    baby not/stopped/less moving/moved/kicking/kicked, not feel/felt baby, no/reduced/fewer baby/fetal movements/kicks,
    pregnant/pregnancy bleeding/bleed/bled, pregnant fell/fallen/cramps/cramping, miscarrying, having miscarriage,
    crowning, cord prolapse/hanging, need/urge push, giving birth now,
    baby/newborn/child/toddler/son/daughter floppy/limp/grunting, newborn fever/temperature, dropped/shaken baby`,
  injuries: `
    stabbed/stabbing/stab, gunshot, been/was/got shot, knife/bullet wound, impaled, deep cut/wound/gash,
    head hit/banged/cracked/split/smashed/bleeding, broken neck/back/skull/spine, bone sticking/poking/exposed/through,
    severe/severely/bad/badly/serious/seriously/major injury/injured/hurt/accident, open/compound fracture, severed,
    cut/chopped/sliced/torn off finger/thumb/hand/toe/foot/arm/leg, crushed/trapped hand/arm/leg/foot/under,
    car/motorbike/motorcycle/bike crash/crashed, car/road/traffic/motorbike accident,
    hit/struck car/bus/truck/lorry/van/train, run/ran/knocked over`,
};

/** The services, each by its first name, whose urgent phone lines are listed first for a kind of phrase above. */
export const LINE_FOR = {
  selfHarm: `mental health`,
  overdoseAndPoisoning: `mental health`,
  pregnancyAndBabies: `maternity, maternity assessment, labour ward`,
  cancerTreatment: `oncology`,
};

/** These raise the card too, unless one of the CALM_WORDS stands beside them, as in "stroke ward". */
export const EMERGENCY_OR_PLACE = `
  emergency, 999, 911, 112, 000, stroke, chest pain/pains, seizure, sepsis, meningitis, anaphylaxis, epipen,
  head injury, poison, suicide, self harm, in/into labour, waters broken/gone/breaking, baby coming, cpr,
  defibrillator/defib/aed, narcan/naloxone, fainting, contractions apart/every/strong/started/having`;

/** These show that a place is meant. So do the PLACE_KINDS and the NUMBERED words. */
export const CALM_WORDS = `
  ward, room, team, nurse, doctor, consultant, specialist, medicine, surgery, outpatients, rehab, rehabilitation,
  recovery, therapy, assessment, prevention, support, group, association, class, course, training, research, follow,
  review, appointment, entrance, exit, parking, contact, care, information, physio, treatment, surgical, transport, car,
  access, non`;

/** A query that ends with any emergency phrase and then one of these names a service: "cardiac arrest team". */
export const SERVICE_ENDINGS = `
  clinic, unit, service, team, rehab, rehabilitation, prevention, awareness, training, course, class, group, research,
  survivor, leaflet`;

/** These only sound like emergencies. Their words are passed over when they come together and in this order. */
export const NOT_EMERGENCIES = `
  phone/battery/mobile/laptop dying, phone/battery/mobile/laptop is dying, dying for, the dying, end of life,
  blue badge/zone/lift/car/route/line/wing/parking/garage/lot/elevator/entrance/area,
  aid/limb/lens/wig/bra/coil/brace/seat/shoe/wheelchair/mask/splint fitting,
  fit note/test, fit for/to surgery/work/school/fly/drive, flu/covid/booster shot,
  blood test/pressure/taken/work/sample/draw/results/donation, hearing/hair/weight loss, breath/breathing test,
  falls/fracture clinic/team/service/prevention, stroke rehab/rehabilitation/review/therapy/assessment,
  fresh air, the/a lift, chest clinic/x/xray/physio, by myself, move my/the car/appointment, cast/plaster cut,
  parking lot, child life, dropped off, appointment/clinic ran/run over, accident and,
  car/lift/elevator/queue/traffic not move/moving, car/lift/elevator/queue/traffic is not moving, where to go,
  on the/a/that/time/arrival/Monday/Tuesday/Wednesday/Thursday/Friday/Saturday/Sunday, on my own,
  hay/yellow fever, sick note/pay/leave, after/since a/my/his/her stroke, after/since stroke,
  rehab/rehabilitation after heart attack`;

/**
 * Fresh injuries and sudden illnesses, written as the emergency phrases are. They raise no card, but add to the results
 * each service that they are `seenAt`, best first, each by its first name.
 */
export const AILMENTS = [
  {
    phrases: `burn/burnt/burned/scald, sprain/sprained/twisted/dislocated, gash/gashed/graze/grazed/bruised/splinter,
      injured/bitten/stung, dog/cat/insect/spider/tick/animal bite/bit, bee/wasp sting,
      burn/burnt/burned foot/skin/eye/chest,
      broken/cut/hurt/injury/swollen/banged/jammed arm/wrist/hand/finger/thumb/elbow/shoulder/collarbone/rib,
      broken/cut/hurt/injury/swollen/banged/rolled leg/hip/knee/ankle/foot/toe, broken/cut bone/nose/jaw/lip/chin/head,
      stuck nose/ear`,
    seenAt: `minor injuries, urgent care, emergency department`,
  },
  {
    phrases: `sick/unwell/poorly, is/am/i'm/he's/she's/feel/feeling/very/taken ill, baby/child/kid/toddler ill,
      vomit/vomiting/vomited/puking, throwing/threw up, fever/feverish/temperature, dehydrated, croup,
      tummy/stomach/belly ache/pain/hurts/bug/upset, earache, feel/feeling faint/dizzy,
      baby/child/kid/toddler/son/daughter rash/diarrhoea/cough/coughing/wheezing/hot, baby not feeding`,
    seenAt: `urgent care, out of hours, emergency department`,
  },
];

/** These, word by word in order, put a children's emergency department first. So do the words for children below. */
export const CHILD_PHRASES = `
  baby/newborn/bub/child, day/week/month old, 1/2/3/4/5/6/7/8/9/10/11/12/13/14/15 year/yr old`;

/** With one of these the baby may be unborn, and the patient its mother. */
export const UNBORN_WORDS = `
  pregnant, pregnancy, labour, birth, waters, contractions, coming, crowning, push, cord, kicks, kicked, kicking, moved,
  moving, movements, feel, felt`;

// ---------------------------------------------------------------------------------------------------------------------
// Whom a place is for. Such a place comes after the general one, unless the query asks for it.
// ---------------------------------------------------------------------------------------------------------------------

export const AUDIENCES = [
  {
    names: `children's, paediatrics, paeds, child, child health, kids, young people, children and young people, peds,
      children and teenagers, youth`,
    words: `son, daughter, toddler, infant, boy, girl, little one, grandson, granddaughter, teenager, teen, adolescent,
      baby doctor, kiddies, grandchild, schoolchild`,
  },
  { names: `staff, employee, staff only, permit holders, permit only` },
  { names: `inpatients` },
  { names: `private, private patients, private wing, private care, self pay` },
];

// ---------------------------------------------------------------------------------------------------------------------
// Specialities and wards
// ---------------------------------------------------------------------------------------------------------------------

export const CARE = [
  // Urgent care
  {
    names: `emergency department, A&E, AandE, A n E, accident and emergency, ED, ER, emergency room, casualty,
      emergency medicine, emergency care, emerg, emergency and trauma, emergency treatment`,
    words: `accident, ambulance, resus, resuscitation, majors, triage, trauma centre, major trauma, concussion,
      bleeding, trauma bay, helipad, air ambulance`,
    otherwise: `urgent care, minor injuries`,
  },
  {
    names: `urgent care, urgent treatment centre, UTC, UCC, walk-in centre, immediate care, express care, priority care,
      walk-in care, convenient care, fast track, rapid care`,
    words: `urgent, no appointment, without an appointment, fever, high temperature, doctor`,
    otherwise: `minor injuries, emergency department`,
  },
  {
    names: `minor injuries, MIU, minors, minor injuries and illness, cuts and sprains`,
    words: `cut, cut finger, cut hand, sprain, sprained, sprained ankle, sprained wrist, twisted ankle, stitches, bite,
      dog bite, sting, stung, bruise, sling, graze, splinter, injury, injured, first aid, insect bite, cat bite,
      minor burn, sutures`,
    otherwise: `urgent care, emergency department`,
  },
  {
    names: `out of hours, after hours, OOH, out of hours GP, GP out of hours, after hours GP`,
    words: `doctor`,
    otherwise: `urgent care`,
  },
  {
    names: `general practice, GP, GP surgery, general practitioner, primary care, family medicine, family practice,
      family doctor, PCP`,
    words: `doctor, family physician, annual physical, sick note, fit note`,
  },
  { names: `same day emergency care, SDEC, ambulatory care, ambulatory emergency care, AEC, AECU, ACU, same day care` },
  {
    names: `acute medical unit, AMU, acute medicine, medical assessment unit, MAU, acute assessment unit, AAU, EAU,
      emergency assessment unit, medical admissions, acute admissions, medical assessment and planning, MAPU,
      acute receiving unit, combined assessment unit`,
  },
  {
    names: `surgical assessment unit, SAU, emergency surgical unit, acute surgical unit, surgical receiving unit,
      surgical triage`,
  },
  {
    names: `clinical decisions unit, CDU, observation unit, short stay, SSU, emergency short stay, ESSU,
      clinical observation`,
  },
  {
    names: `intensive care, ICU, ITU, critical care, intensive therapy unit, intensive treatment unit, CrCU, DCC, GICU,
      AICU`,
    words: `life support, ventilator, coma, intensivist, critically ill`,
    otherwise: `high dependency`,
  },
  { names: `medical intensive care, medical ICU, MICU`, partOf: `intensive care` },
  { names: `surgical intensive care, surgical ICU, SICU`, partOf: `intensive care` },
  {
    names: `trauma intensive care, trauma ICU, TICU, STICU`,
    partOf: `intensive care`,
    otherwise: `surgical intensive care, intensive care`,
  },
  {
    names: `cardiac intensive care, cardiac ICU, CICU, CVICU, CTICU, CITU, cardiovascular intensive care,
      cardiovascular ICU, cardiothoracic intensive care, cardiothoracic ICU, cardiac critical care,
      cardiothoracic critical care`,
    partOf: `intensive care, cardiology`,
    otherwise: `coronary care, intensive care`,
  },
  {
    names: `neuro intensive care, neuro ICU, neurocritical care, neuroscience intensive care, neuroscience ICU, NSICU,
      NCCU`,
    partOf: `intensive care, neurology`,
  },
  {
    names: `paediatric intensive care, PICU, paediatric ICU, children's intensive care, paediatric critical care,
      children's critical care, PCCU`,
    partOf: `intensive care, children's`,
    otherwise: `children's, intensive care`,
  },
  {
    names: `high dependency, HDU, step down, progressive care, PCU, IMCU, close observation, enhanced care`,
    otherwise: `intensive care`,
  },

  // Heart, blood vessels and lungs
  {
    names: `cardiology, heart clinic, cardiac, cardio, cardiovascular, heart care, heart health, heart institute`,
    words: `angina, palpitations, murmur, valve, heartbeat, blood pressure, high blood pressure, hypertension,
      cholesterol, heart disease, cardiomyopathy, ticker, lipids, statins, pericarditis, endocarditis`,
    otherwise: `cardiac investigations, coronary care`,
  },
  {
    names: `electrophysiology, EP, EP lab, electrophysiology lab, heart rhythm, arrhythmia`,
    words: `atrial fibrillation, AF, afib, atrial flutter, irregular heartbeat, SVT, tachycardia, EP study`,
    partOf: `cardiology`,
    otherwise: `cardiology, cath lab`,
  },
  {
    names: `heart failure, heart function, congestive heart failure, CHF`,
    words: `LVAD, weak heart`,
    partOf: `cardiology`,
  },
  {
    names: `pacemaker clinic, pacing, cardiac devices, device clinic`,
    words: `pacemaker check, ICD, loop recorder`,
    partOf: `cardiology`,
    otherwise: `electrophysiology, cardiac investigations, cardiology`,
  },
  { names: `rapid access chest pain, RACPC, chest pain clinic`, partOf: `cardiology`, byReferral: true },
  { names: `congenital heart, congenital heart disease, ACHD`, words: `hole in the heart`, partOf: `cardiology` },
  {
    names: `coronary care, CCU, cardiac care, acute cardiac unit, telemetry`,
    otherwise: `cardiac intensive care, intensive care, cardiology`,
  },
  {
    names: `cath lab, catheter lab, cardiac catheter, cardiac catheter lab, cardiac cath lab, cardiac catheterisation,
      angiography, interventional cardiology, catheterisation lab, cardiac catheterisation lab, heart catheter,
      heart cath, cardiac cath, angio`,
    words: `angiogram, angioplasty, stent, PCI, ablation, cardioversion, TAVI, TAVR`,
    otherwise: `cardiology`,
  },
  { names: `cardiac rehabilitation, cardiac rehab, heart rehab`, otherwise: `cardiology` },
  {
    names: `cardiothoracic surgery, cardiothoracic, cardiac surgery, heart surgery, thoracic surgery`,
    words: `bypass, heart bypass, CABG, open heart surgery, heart operation, valve replacement, heart surgeon,
      lung surgery`,
    otherwise: `cardiology`,
  },
  {
    names: `vascular, vascular surgery, vein clinic, vein and artery, endovascular`,
    words: `varicose veins, artery, aneurysm, AAA, circulation, carotid, claudication, blood vessels, PVD,
      poor circulation, spider veins, fistula`,
  },
  {
    names: `respiratory, respiratory medicine, chest clinic, lung clinic, pulmonology, pulmonary, pulmonary medicine,
      thoracic medicine, chest medicine, resp, lung health, lung care, breathing clinic`,
    words: `asthma, COPD, emphysema, bronchitis, bronchiectasis, breathless, breathlessness, cough, wheeze, pneumonia,
      TB, tuberculosis, inhaler, sarcoidosis, pulmonary fibrosis, ILD, pleural, nebuliser, puffer, long covid,
      asbestosis`,
    otherwise: `lung function`,
  },
  { names: `cystic fibrosis, CF`, partOf: `respiratory` },
  { names: `pulmonary rehabilitation, pulmonary rehab, lung rehab`, otherwise: `respiratory, physiotherapy` },
  { names: `home oxygen, oxygen`, words: `oxygen cylinder, oxygen tank`, otherwise: `respiratory` },
  {
    names: `sleep clinic, sleep medicine, sleep lab, sleep studies, sleep disorders`,
    words: `sleep apnoea, apnoea, snoring, snore, sleeping, CPAP, insomnia, narcolepsy, polysomnography, sleep test,
      restless legs`,
    otherwise: `respiratory`,
  },

  // Brain and mind
  {
    names: `neurology, neuro, neurosciences, brain clinic, nerve clinic, brain and nerves, neurological`,
    words: `motor neurone disease, MND, ALS, neuropathy, Huntington's, nervous system, myasthenia, neuromuscular,
      muscular dystrophy, pins and needles, neuralgia`,
  },
  {
    names: `epilepsy, seizure clinic, first fit, first seizure, epilepsy monitoring`,
    words: `fits, epileptic`,
    partOf: `neurology`,
  },
  { names: `multiple sclerosis, MS`, partOf: `neurology` },
  {
    names: `movement disorders, Parkinson's, Parkinson's disease`,
    words: `tremor, dystonia, deep brain stimulation`,
    partOf: `neurology`,
  },
  { names: `headache clinic, migraine`, partOf: `neurology` },
  {
    names: `neurorehabilitation, neuro rehab, neurological rehabilitation, brain injury, acquired brain injury, ABI,
      TBI`,
    partOf: `rehabilitation`,
    otherwise: `rehabilitation, neurology`,
  },
  { names: `neurosurgery, brain surgery, neurosurgeon`, words: `brain tumour, hydrocephalus`, otherwise: `neurology` },
  {
    names: `stroke unit, acute stroke unit, hyperacute stroke unit, HASU, ASU, stroke medicine, neurovascular,
      cerebrovascular, stroke care`,
    words: `TIA, mini stroke, CVA`,
    otherwise: `neurology`,
  },
  {
    names: `memory clinic, memory assessment, dementia, cognitive disorders, CDAMS, cognitive clinic, memory care,
      brain health`,
    words: `Alzheimer's, memory loss, forgetful`,
    otherwise: `elderly care, neurology`,
  },
  {
    names: `mental health, psychiatry, psychiatric, psych, behavioural health, psychological medicine, MHU, CMHT,
      mental wellbeing, emotional health`,
    words: `depression, depressed, anxiety, panic attacks, bipolar, schizophrenia, psychosis, PTSD, OCD, ADHD, stress,
      crisis team, mental illness, suicide, suicidal, self harm, mental, low mood, mood, breakdown, sectioned, shrink,
      ECT`,
    otherwise: `psychology`,
  },
  { names: `eating disorders`, words: `anorexia, bulimia, binge eating`, partOf: `mental health` },
  {
    names: `perinatal mental health, perinatal psychiatry`,
    words: `postnatal depression, postpartum depression, baby blues`,
    partOf: `mental health`,
  },
  {
    names: `psychology, clinical psychology, counselling, counsellor, psychotherapy, talking therapies, neuropsychology,
      psychological therapies`,
    words: `CBT, talk therapy`,
    otherwise: `mental health`,
  },
  { names: `CAMHS, child and adolescent mental health, CYMHS, child psychiatry`, otherwise: `mental health` },
  {
    names: `addiction, drug and alcohol, substance misuse, substance abuse, alcohol and other drugs, AOD, substance use,
      chemical dependency, alcohol and drugs, alcohol care, alcohol liaison, drug health, ATODS`,
    words: `alcohol, alcoholism, detox, methadone, suboxone, buprenorphine, opioid, needle exchange, drinking problem,
      drug problem, alcoholic`,
  },
  { names: `stop smoking, smoking cessation, quit smoking, tobacco dependency`, words: `give up smoking, nicotine` },

  // Eyes, ears and mouth
  {
    names: `ophthalmology, eye clinic, ophthalmic, eye care, eye infirmary, eye institute, eye health, eye hospital`,
    words: `vision, sight, eyesight, cornea, blurred vision, blurry, visual fields, eye drops, eyelid, stye, dry eyes,
      uveitis, LASIK, OCT, oculoplastics, conjunctivitis`,
    otherwise: `optometry`,
  },
  {
    names: `retina, retinal, macular, macula, vitreoretinal, medical retina`,
    words: `macular degeneration, AMD, eye injection, retinopathy, floaters`,
    partOf: `ophthalmology`,
  },
  { names: `cataract, cataract surgery`, words: `cataract operation`, partOf: `ophthalmology` },
  { names: `glaucoma`, words: `eye pressure`, partOf: `ophthalmology` },
  { names: `diabetic eye screening, retinal screening`, otherwise: `ophthalmology, diabetes` },
  {
    names: `optometry, optician, optical`,
    words: `glasses, eyeglasses, spectacles, specs, contact lenses, eye test, eye exam, sight test, low vision`,
    otherwise: `ophthalmology`,
  },
  { names: `orthoptics, orthoptist`, words: `squint, lazy eye, double vision`, otherwise: `ophthalmology` },
  {
    names: `eye casualty, eye emergency, emergency eye clinic, eye A&E, urgent eye care, acute eye clinic,
      urgent eye clinic, rapid access eye`,
    words: `eye injury, something in eye, scratched eye, red eye`,
    otherwise: `ophthalmology, emergency department`,
  },
  {
    names: `ear nose and throat, ENT, otolaryngology, otorhinolaryngology, ORL, head and neck`,
    words: `ear, nose, throat, tonsils, tonsillitis, tonsillectomy, adenoids, sinus, sinuses, sinusitis, grommets,
      earache, ear infection, ear wax, nosebleed, voice, larynx, vertigo, dizziness, dizzy, otology, microsuction,
      hoarse, glue ear, ear syringing, ear tubes, nasal, septum`,
  },
  {
    names: `audiology, hearing clinic, hearing and balance, hearing aids, hearing care, audiovestibular`,
    words: `hearing test, hearing loss, hear, deaf, deafness, tinnitus, cochlear implant, audiogram, balance, ear test,
      hearing aid repair, hearing aid batteries, hard of hearing, vestibular, vertigo, dizziness, ear mould,
      ringing in ears, ringing ears`,
    otherwise: `ear nose and throat`,
  },
  {
    names: `dental, dentist, dentistry, oral health, dental surgery, teeth clinic`,
    words: `tooth, toothache, gums, dentures, filling, root canal, hygienist`,
    otherwise: `maxillofacial, orthodontics`,
  },
  {
    names: `maxillofacial, oral surgery, oral and maxillofacial, oral and maxillofacial surgery, maxillofacial surgery,
      max fax, max facs, OMFS, jaw clinic, teeth and jaw, face and jaw, mouth and jaw, jaw surgery, faciomaxillary,
      oral surgeon`,
    words: `mouth, wisdom teeth, wisdom tooth, tooth extraction, facial surgery`,
    otherwise: `dental`,
  },
  { names: `orthodontics, orthodontist`, words: `braces, retainer`, otherwise: `dental, maxillofacial` },

  // Digestion, kidneys and glands
  {
    names: `gastroenterology, gastro, GI, gastrointestinal, digestive diseases, digestive health, stomach clinic,
      stomach and bowel, digestive, gut health, digestive care`,
    words: `tummy, belly, gut, bowel, abdomen, abdominal, digestion, IBS, IBD, Crohn's, colitis, coeliac, reflux,
      acid reflux, heartburn, indigestion, constipation, diarrhoea, oesophagus, pancreas, intestine, irritable bowel,
      stomach ulcer, ulcerative colitis, GERD, GORD, diverticulitis, Barrett's, bloating`,
    otherwise: `endoscopy, colorectal`,
  },
  {
    names: `hepatology, liver clinic, hepatobiliary, HPB`,
    words: `hepatitis, cirrhosis, jaundice, fibroscan, fatty liver, hep B, hep C`,
    otherwise: `gastroenterology`,
  },
  {
    names: `colorectal, colorectal surgery, bowel surgery, proctology, lower GI, colon and rectal surgery,
      colon and rectal`,
    words: `piles, haemorrhoids, colon, rectum, rectal, anal fissure`,
    otherwise: `general surgery, gastroenterology`,
  },
  {
    names: `stoma care, stoma, ostomy, stomal therapy`,
    words: `colostomy, ileostomy, urostomy, colostomy bag`,
    otherwise: `colorectal`,
  },
  {
    names: `renal, nephrology, kidney clinic, renal medicine, kidney care`,
    words: `kidney disease, kidney failure, CKD`,
    otherwise: `dialysis`,
  },
  {
    names: `dialysis, haemodialysis, renal dialysis, kidney dialysis`,
    words: `peritoneal dialysis, kidney machine`,
    otherwise: `renal`,
  },
  {
    names: `urology, bladder clinic, bladder and prostate, urological, men's health`,
    words: `prostate, kidney stones, urine, urinary, waterworks, catheter, vasectomy, cystoscopy, testicle,
      circumcision, erectile dysfunction, UTI, urodynamics, lithotripsy, TWOC, penis, prostate biopsy, flow test,
      blood in urine, TURP, water infection, urine infection`,
    otherwise: `continence`,
  },
  { names: `urogynaecology, urogynae, urogyn`, words: `prolapse, pessary`, partOf: `gynaecology, continence` },
  {
    names: `continence, bladder and bowel, pelvic floor, pelvic health, bladder and bowel care`,
    words: `incontinence, leaking urine, bedwetting, continence pads`,
    otherwise: `urology`,
  },
  { names: `transplant, transplantation`, words: `organ donation` },
  {
    names: `diabetes, diabetic, diabetology`,
    words: `insulin, insulin pump, blood sugar, sugar, glucose, type 1 diabetes, type 2 diabetes, HbA1c, A1C,
      diabetes educator`,
    otherwise: `endocrinology`,
  },
  {
    names: `endocrinology, endocrine, hormone clinic, metabolic, endo, metabolism`,
    words: `thyroid, pituitary, adrenal, glands, goitre, parathyroid, Addison's, Cushing's, testosterone`,
    otherwise: `diabetes`,
  },
  {
    names: `weight management, bariatrics, bariatric surgery, obesity, healthy weight, weight loss surgery`,
    words: `weight, weight loss, lose weight, gastric band, gastric bypass, gastric sleeve, overweight, lap band`,
    otherwise: `dietetics`,
  },

  // Bones, joints and skin
  {
    names: `orthopaedics, ortho, trauma and orthopaedics, orthopaedic surgery, orthopaedist, bone and joint,
      musculoskeletal, MSK, T&O, bone clinic, joint clinic, orthopod`,
    words: `hip, knee, shoulder, elbow, wrist, ankle, hip replacement, knee replacement, joint replacement, hip surgery,
      knee surgery, ligament, ACL, cartilage, tendon, arthroscopy, osteoarthritis, bunion, new hip, new knee,
      rotator cuff, meniscus, frozen shoulder, arthroplasty`,
    otherwise: `fracture clinic`,
  },
  {
    names: `fracture clinic, trauma clinic`,
    words: `broken, broken bone, broken arm, broken leg, broken wrist, broken ankle, broken foot, broken finger,
      broken toe, broken hand, broken hip, broken collarbone, broken elbow, broken shoulder, dislocated, moon boot,
      cam boot, walking boot, broken rib, broken thumb, broken knee`,
    otherwise: `orthopaedics, minor injuries, emergency department`,
  },
  {
    names: `plaster room, cast room, casting`,
    words: `plaster, cast, plaster cast, cast removal, stookie`,
    otherwise: `fracture clinic, orthopaedics`,
  },
  {
    names: `spinal, spine clinic, spinal surgery, spinal injuries, back and neck, back and spine, spinal cord injury`,
    words: `back pain, bad back, back problem, neck pain, sciatica, scoliosis, slipped disc, backache, herniated disc,
      spinal stenosis, back doctor, back specialist, back surgery`,
    otherwise: `orthopaedics, pain clinic, physiotherapy`,
  },
  {
    names: `sports medicine, sports injuries, sport and exercise medicine`,
    words: `athlete, running injury`,
    otherwise: `orthopaedics, physiotherapy`,
  },
  {
    names: `hand clinic, hand therapy, hand surgery, hand and wrist, hand and upper limb, hand surgeon`,
    words: `carpal tunnel, finger, thumb, trigger finger, Dupuytren's`,
    otherwise: `orthopaedics, plastic surgery`,
  },
  {
    names: `rheumatology, arthritis clinic, rheum`,
    words: `rheumatoid, rheumatoid arthritis, rheumatism, lupus, gout, fibromyalgia, joint pain, vasculitis,
      polymyalgia, ankylosing spondylitis, Sjögren's, scleroderma, Raynaud's`,
  },
  {
    names: `pain clinic, pain management, pain medicine, chronic pain, pain relief, persistent pain`,
    words: `nerve block, steroid injection`,
  },
  {
    names: `dermatology, skin clinic, derm, skin care, skin health`,
    words: `rash, eczema, psoriasis, acne, mole, mole check, wart, melanoma, skin cancer, itch, itchy, hair loss,
      alopecia, patch test, dermatitis, rosacea, lesion, spots, skin tag, birthmark, shingles, vitiligo, skin check`,
  },
  {
    names: `Mohs, Mohs surgery, skin surgery, dermatologic surgery`,
    words: `skin cancer surgery`,
    partOf: `dermatology`,
  },
  { names: `phototherapy, light therapy, light treatment, PUVA, UVB`, otherwise: `dermatology` },
  {
    names: `plastic surgery, plastics, reconstructive surgery, plastic and reconstructive surgery, cosmetic surgery`,
    words: `skin graft, scar, cleft palate`,
  },
  { names: `burns unit, burn care`, words: `scald` },
  {
    names: `wound care, tissue viability, wound clinic, dressing clinic, wound healing, wound management`,
    words: `leg ulcer, pressure sore, bandage, dressing change, stitches out, bedsore, pressure ulcer, staples out`,
  },
  {
    names: `hyperbaric, hyperbaric medicine, hyperbaric chamber, hyperbaric oxygen, HBOT, diving medicine`,
    words: `decompression chamber`,
  },

  // Cancer, blood and infection
  {
    names: `oncology, cancer centre, cancer care, medical oncology, clinical oncology, cancer institute, onc, hem onc,
      heme onc`,
    words: `tumour, carcinoma, sarcoma, cancer treatment, lung cancer, bowel cancer, prostate cancer, mesothelioma,
      metastatic`,
    madeOf: `chemotherapy, radiotherapy, cancer support`,
  },
  {
    names: `chemotherapy, chemo, SACT, cancer day unit, oncology day unit, day oncology, oncology infusion,
      cancer infusion`,
    words: `immunotherapy`,
    otherwise: `infusion centre, oncology`,
  },
  {
    names: `radiotherapy, radiation therapy, radiation oncology, rad onc, radiation medicine`,
    words: `radiation, radiation treatment, linac, brachytherapy, proton beam, gamma knife, CyberKnife, radiosurgery,
      XRT`,
    otherwise: `oncology`,
  },
  {
    names: `cancer support, Macmillan, Maggie's, cancer information, cancer information and support`,
    words: `wigs`,
    otherwise: `oncology`,
  },
  {
    names: `infusion centre, medical day unit, IV therapy, planned investigation unit, infusion therapy, day infusion,
      medical day case, day medical, OPAT`,
    words: `drip, iron infusion, IV antibiotics, biologics`,
  },
  {
    names: `haematology, haem, blood disorders, heme, blood diseases, blood conditions`,
    words: `anaemia, leukaemia, lymphoma, myeloma, sickle cell, thalassaemia, haemophilia, bone marrow, blood cancer,
      blood doctor, blood specialist, transfusion, blood transfusion, platelets, venesection, haemochromatosis,
      bleeding disorders, apheresis`,
  },
  {
    names: `bone marrow transplant, BMT, stem cell transplant, blood and marrow transplant, cellular therapy`,
    words: `stem cells, CAR T cells`,
    otherwise: `haematology, oncology, transplant`,
  },
  {
    names: `anticoagulation, anticoagulant, warfarin clinic, INR, coumadin clinic, thrombosis, anticoag,
      blood thinning`,
    words: `blood thinners, blood clot, clot, DVT, INR test, deep vein thrombosis`,
    otherwise: `haematology, phlebotomy`,
  },
  { names: `blood donation, blood donor centre`, words: `donate blood, donating blood` },
  { names: `blood bank` },
  { names: `lymphoedema` },
  {
    names: `breast clinic, breast care, breast surgery, breast health`,
    words: `breast lump, breast cancer, mastectomy, lumpectomy`,
    otherwise: `mammography`,
  },
  {
    names: `palliative care, palliative, hospice, end of life, end of life care, supportive care`,
    words: `terminal illness, comfort care`,
  },
  {
    names: `allergy, immunology, allergist`,
    words: `hay fever, hives, allergic, allergy test, immune system, food allergy, skin prick test, immunodeficiency`,
  },
  { names: `infectious diseases, tropical medicine, infection clinic`, words: `malaria, Lyme disease, MRSA` },
  {
    names: `travel clinic, travel medicine, travel health`,
    words: `travel vaccine, travel vaccination, travel jabs, travel shots, yellow fever`,
    otherwise: `vaccination, infectious diseases`,
  },
  {
    names: `HIV, HIV medicine`,
    words: `HIV test`,
    partOf: `sexual health`,
    otherwise: `sexual health, infectious diseases`,
  },
  {
    names: `vaccination, immunisation, vaccine`,
    words: `jab, flu jab, flu shot, flu vaccine, covid jab, covid vaccine, booster`,
  },
  {
    names: `sexual health, GUM clinic, genitourinary medicine, STI clinic, STD clinic`,
    words: `chlamydia, gonorrhoea, herpes, syphilis, condoms, STI test, STD test, clap clinic, genital warts, VD`,
  },
  {
    names: `family planning, contraception, birth control, reproductive health`,
    words: `coil, IUD, morning after pill, abortion, termination`,
    otherwise: `sexual health, gynaecology`,
  },

  // Women and babies
  {
    names: `gynaecology, gynae, gyn, gyno, women's health, women's centre, obstetrics and gynaecology, OB/GYN, O&G,
      obs and gynae, gyny`,
    words: `periods, menopause, HRT, endometriosis, fibroids, ovary, ovarian, womb, uterus, hysterectomy, PCOS,
      pelvic pain, vagina, hysteroscopy, heavy periods, ovarian cyst, vulva, well woman`,
  },
  {
    names: `colposcopy, cervical screening`,
    words: `smear, smear test, pap smear, pap test, cervix`,
    otherwise: `gynaecology`,
  },
  {
    names: `maternity, obstetrics, OB, obs, midwifery, obstetrics and gynaecology, having a baby, pregnancy and birth,
      women and babies, women and newborn`,
    words: `baby, new baby`,
    madeOf: `labour ward, antenatal, birth centre, postnatal`,
  },
  {
    names: `antenatal, prenatal, pregnancy clinic, ANC, antenatal care, prenatal care, maternity outpatients,
      pregnancy care`,
    words: `pregnant, midwife, midwives, expecting, anti-natal, morning sickness, birth plan, parentcraft,
      birthing class, childbirth class`,
    otherwise: `maternity`,
  },
  {
    names: `fetal medicine, maternal fetal medicine, MFM, FMU, perinatology, high risk pregnancy, high risk obstetrics,
      high risk OB, fetal care, maternal medicine`,
    words: `amniocentesis, amnio, chorionic villus sampling, pre-eclampsia`,
    otherwise: `antenatal, maternity`,
  },
  {
    names: `labour ward, delivery suite, labour and delivery, L&D, delivery room, birth suite, birthing suite,
      birthing unit, labour and birth, birthplace, family birth centre, LDR, labour suite`,
    words: `in labour, giving birth, give birth, childbirth, contractions, caesarean, c-section, induction,
      waters broken, waters have broken, having a baby, having baby, epidural, being induced`,
    otherwise: `birth centre, maternity`,
  },
  {
    names: `birth centre, birthing centre, midwife-led unit, midwifery-led unit, MLU`,
    words: `water birth, birthing pool`,
    otherwise: `labour ward, maternity`,
  },
  {
    names: `postnatal, postpartum, mother and baby, mum and baby, mom and baby, mother and infant`,
    words: `after birth, new mum, new mom, new mother, just had a baby`,
    partOf: `maternity`,
    otherwise: `maternity`,
  },
  {
    names: `early pregnancy, EPU, EPAU, EPAS, early pregnancy assessment`,
    words: `miscarriage, ectopic`,
    otherwise: `gynaecology, maternity`,
  },
  {
    names: `maternity assessment, maternity triage, maternity day assessment, pregnancy assessment, OB triage,
      obstetric triage, antenatal day unit, pregnancy day care, MDAU, MFAU`,
    words: `reduced movements`,
    otherwise: `labour ward, maternity`,
  },
  {
    names: `neonatal, NICU, SCBU, NNU, neonatology, special care baby unit, neonatal intensive care,
      special care nursery, newborn intensive care, newborn care, SCN, neonatal ICU, newborn ICU,
      intensive care nursery, premature babies`,
    words: `newborn, premature, premature baby, preemie, prem baby, incubator, special care, baby intensive care`,
  },
  {
    names: `fertility, IVF, assisted conception, reproductive medicine, reproductive endocrinology, REI,
      assisted reproduction`,
    words: `infertility, egg freezing, sperm, andrology, IUI, trying for a baby, embryo transfer, semen analysis`,
  },

  // Older people and general medicine
  {
    names: `elderly care, geriatrics, geriatric medicine, care of the elderly, older people, older persons, aged care,
      older adults, frailty, gerontology, elderly, elderly medicine, senior care, medicine for older people,
      older people's medicine, healthy ageing, healthy aging, senior health, COTE, OPAU,
      geriatric evaluation and management`,
    words: `old people, old age, seniors, frail`,
  },
  {
    names: `falls clinic, falls prevention, falls and balance, falls and syncope`,
    otherwise: `elderly care, physiotherapy`,
  },
  { names: `general medicine, internal medicine, internist, gen med, hospital medicine, hospitalist` },
  { names: `hospital at home, hospital in the home, HITH, virtual ward`, otherwise: `home care` },
  { names: `home care, home health, community nursing, district nurses, visiting nurses` },

  // Operations
  {
    names: `theatres, operating theatres, operating room, operating suite, perioperative`,
    words: `operation, op, surgery, OR`,
    otherwise: `day surgery, general surgery`,
  },
  {
    names: `recovery room, recovery, PACU, post-anaesthesia care, post-anaesthetic care, theatre recovery, post-op`,
    words: `post-operative, after surgery, after operation, waking up`,
    otherwise: `theatres, day surgery`,
  },
  {
    names: `surgical admissions, surgical admissions lounge, day of surgery admissions, DOSA, theatre admissions, SAL`,
    partOf: `admissions`,
    otherwise: `admissions, day surgery`,
  },
  {
    names: `general surgery, surgery, surgical, gen surg`,
    words: `surgeon, hernia, gallbladder, gallstones, appendix, keyhole surgery, laparoscopy, appendectomy,
      cholecystectomy, abscess, lipoma`,
    otherwise: `day surgery`,
  },
  {
    names: `day surgery, day case, day case surgery, day procedure, DSU, ambulatory surgery, same day surgery,
      outpatient surgery, surgical day unit, day treatment, DPU, ASC, SDS, day stay, short procedure, surgicenter,
      day operations`,
    words: `minor operation, minor surgery, minor ops, day patient`,
    otherwise: `theatres`,
  },
  {
    names: `pre-operative assessment, pre-op, pre-op assessment, pre-operative, pre-assessment, pre-admission,
      pre-admission testing, pre-surgical testing, pre-surgery, POA, POAC, before your operation, before your surgery,
      pre-anaesthesia, pre-anaesthetic, pre-surgical, pre-procedure, surgical pre-assessment`,
    words: `PAC`,
  },
  { names: `anaesthetics, anaesthesia, anaesthesiology, anaesthetist`, otherwise: `pre-operative assessment` },

  // Therapies
  {
    names: `physiotherapy, physio, physical therapy, PT, movement and exercise`,
    words: `exercises, exercise class, crutches, muscles, back pain, bad back, walking stick, gait, mobility,
      neuro physio, chest physio, women's physio`,
    otherwise: `rehabilitation`,
  },
  {
    names: `occupational therapy, OT, daily living`,
    words: `home adaptations, daily living aids, grab rails`,
    otherwise: `rehabilitation`,
  },
  {
    names: `speech and language therapy, speech therapy, speech pathology, speech and language, SALT, SLT, SLP,
      speech language pathology, speech clinic, speech and swallowing, voice and swallowing`,
    words: `stammer, stutter, swallowing, dysphagia, aphasia, speechie, lisp, swallow test`,
  },
  {
    names: `rehabilitation, rehab, therapies, allied health, physical medicine, physiatry, PM&R,
      physical medicine and rehabilitation, reablement`,
    otherwise: `physiotherapy`,
  },
  { names: `hydrotherapy, hydro, aquatic therapy, hydrotherapy pool, therapy pool`, otherwise: `physiotherapy` },
  {
    names: `dietetics, dietitian, dietician, nutrition, nutritionist, nutrition and dietetics, food and nutrition,
      diet and nutrition, diet advice`,
    words: `diet, dietary, healthy eating, tube feeding`,
  },
  {
    names: `podiatry, chiropody, chiropodist, foot clinic, foot health, foot care, foot and ankle`,
    words: `feet, toe, toenail, ingrown toenail, verruca, corns, heel, diabetic foot, plantar fasciitis, callus`,
  },
  {
    names: `orthotics, orthotist, surgical appliances, appliances`,
    words: `insoles, splint, leg brace, knee brace, special shoes`,
    otherwise: `prosthetics`,
  },
  {
    names: `prosthetics, prosthetist, limb centre, limb fitting, artificial limbs`,
    words: `amputee, prosthesis, false leg, artificial leg, amputation, artificial arm`,
    otherwise: `orthotics`,
  },
  {
    names: `medical equipment, home medical equipment, durable medical equipment, DME, HME, equipment loan,
      medical supplies, community equipment, mobility aids, aids and equipment`,
    words: `walker, walking frame, Zimmer frame, rollator, commode, shower chair, crutches, CPAP supplies`,
    otherwise: `occupational therapy, physiotherapy`,
  },
  {
    names: `genetics, clinical genetics, genomics, geneticist`,
    words: `genetic testing, DNA, inherited, hereditary, BRCA, genetic counselling`,
  },
  {
    names: `gender clinic, gender identity, gender health, transgender health, gender affirming care`,
    words: `transgender`,
  },
  {
    names: `child development, developmental paediatrics, neurodevelopmental, community paediatrics`,
    words: `developmental delay, autism, autism assessment`,
    partOf: `children's`,
  },
  {
    names: `sexual assault, sexual assault referral centre, SARC`,
    words: `rape, raped`,
    otherwise: `emergency department`,
  },
  { names: `complementary therapy, integrative medicine`, words: `acupuncture, massage, reflexology, aromatherapy` },
];

// ---------------------------------------------------------------------------------------------------------------------
// Tests. In "knee x-ray" the test says where to go, so these count for more than the part of the body.
// ---------------------------------------------------------------------------------------------------------------------

export const TESTS = [
  {
    names: `phlebotomy, blood test, phlebotomist, blood draw, blood work, blood taking, blood collection, blood testing,
      pathology collection, specimen collection, venepuncture, venipuncture, blood sampling, draw station, blood room,
      blood lab`,
    words: `bloods, blood sample, blood taken, blood drawn, blood tested, take blood, blood count, fasting blood test,
      lab work, lab test, FBC, CBC, cholesterol test, glucose test, PSA, glucose tolerance test, GTT,
      liver function test, kidney function test, thyroid test, labs drawn, path collection`,
    otherwise: `pathology`,
  },
  {
    names: `pathology, laboratory, path lab, laboratory medicine, clinical laboratory`,
    words: `specimen, sample, urine sample, urine test, stool sample, sample drop off, drop off sample, swab, histology,
      histopathology, microbiology, biochemistry, cytology, virology, urinalysis, wee sample, poo sample`,
    otherwise: `phlebotomy`,
  },
  {
    names: `radiology, imaging, medical imaging, diagnostic imaging, clinical imaging, diagnostic radiology,
      scans and x-rays, x-ray and scans, x-ray and imaging`,
    words: `scan, diagnostics, fluoroscopy, barium, barium swallow, barium meal`,
    madeOf: `X-ray, CT, MRI, ultrasound`,
  },
  {
    names: `X-ray, radiography, plain film`,
    words: `chest x-ray, x-rayed, ex-ray, radiograph, CXR`,
    otherwise: `radiology`,
  },
  {
    names: `MRI, MRI scan, magnetic resonance, magnetic resonance imaging, MR scan, MR imaging`,
    words: `brain scan, MRA, MRCP`,
    otherwise: `radiology`,
  },
  {
    names: `CT, CT scan, CAT scan, computed tomography`,
    words: `head scan, CTA, calcium score`,
    otherwise: `radiology`,
  },
  {
    names: `ultrasound, sonography, ultrasound scan, sonogram, USS`,
    words: `kidney scan, liver scan, abdominal scan, pelvic scan`,
    otherwise: `radiology`,
  },
  {
    names: `vascular lab, vascular studies, vascular ultrasound, vascular imaging, vascular testing`,
    words: `doppler, duplex scan, carotid ultrasound, carotid scan, leg scan`,
    partOf: `vascular`,
    otherwise: `ultrasound, vascular, radiology`,
  },
  {
    names: `maternity ultrasound, obstetric ultrasound, antenatal ultrasound, pregnancy scan, baby scan`,
    words: `dating scan, anomaly scan, growth scan, 12 week scan, 20 week scan, nuchal scan, morphology scan,
      anatomy scan, pregnancy ultrasound, baby ultrasound`,
    otherwise: `antenatal, ultrasound, maternity`,
  },
  {
    names: `mammography, mammogram, breast screening, breast imaging, BreastScreen, mammo`,
    words: `breast scan, breast x-ray`,
    otherwise: `breast clinic, radiology`,
  },
  {
    names: `nuclear medicine, molecular imaging, nuc med`,
    words: `bone scan, isotope, gamma camera, MUGA, HIDA, VQ scan, SPECT`,
    otherwise: `radiology`,
  },
  { names: `PET scan, PET-CT, PET imaging`, otherwise: `nuclear medicine, radiology` },
  {
    names: `bone density, DEXA, DXA, bone densitometry, DEXA scan, bone density scan`,
    words: `osteoporosis`,
    otherwise: `radiology, rheumatology`,
  },
  {
    names: `interventional radiology, IR`,
    words: `embolisation, PICC line, port placement, portacath, Hickman line`,
    otherwise: `radiology`,
  },
  {
    names: `cardiac investigations, cardiac physiology, cardiac diagnostics, cardiac testing, heart tests,
      cardiorespiratory, cardiography, heart station, non-invasive cardiology, cardiac lab, cardiology diagnostics,
      cardiopulmonary`,
    words: `heart monitor, holter, holter monitor, 24 hour tape, stress test, treadmill test, tilt test`,
    otherwise: `cardiology, ECG`,
  },
  {
    names: `ECG, EKG, electrocardiogram, electrocardiography`,
    words: `heart tracing, heart trace`,
    otherwise: `cardiac investigations, cardiology`,
  },
  {
    names: `echocardiography, echo, echocardiogram`,
    words: `heart scan, heart ultrasound`,
    otherwise: `cardiac investigations, cardiology`,
  },
  {
    names: `lung function, pulmonary function, respiratory physiology, respiratory function, spirometry, PFT,
      breathing tests, lung tests, respiratory lab, pulmonary lab, pulmonary diagnostics`,
    words: `peak flow`,
    otherwise: `respiratory`,
  },
  {
    names: `neurophysiology, EEG, clinical neurophysiology, neurodiagnostics, electroencephalogram,
      brain and nerve tests, nerve tests`,
    words: `EMG, nerve conduction, brain waves, NCS, evoked potentials, video EEG`,
    otherwise: `neurology`,
  },
  {
    names: `endoscopy, GI lab, camera tests, GI procedures, endo`,
    words: `colonoscopy, gastroscopy, sigmoidoscopy, OGD, EGD, ERCP, camera, scope, bowel screening, bowel camera,
      stomach camera, camera down throat, flexi sig, capsule endoscopy`,
    otherwise: `gastroenterology`,
  },
  { names: `bronchoscopy`, otherwise: `endoscopy, respiratory` },
];

// ---------------------------------------------------------------------------------------------------------------------
// Amenities. In "maternity parking" the amenity says where to go, so these too count for more.
// ---------------------------------------------------------------------------------------------------------------------

export const AMENITIES = [
  {
    names: `pharmacy, chemist, dispensary, drugstore, pharmacist, medicines collection, prescription collection,
      apothecary`,
    words: `prescription, medicines, medication, meds, tablets, pills, drugs, script, Rx, refill, painkillers,
      paracetamol, ibuprofen, aspirin, antibiotics, Tylenol, Advil, Panadol, Calpol, TTO`,
  },
  {
    names: `toilets, restroom, WC, loo, lavatory, bathroom, washroom, public conveniences`,
    words: `gents, ladies, men's room, ladies' room, women's room, dunny, lav, wee, pee, bog, potty, poo, urinal,
      spend a penny, powder room`,
    otherwise: `accessible toilet`,
  },
  {
    names: `accessible toilet, disabled toilet, accessible restroom, accessible WC, accessible bathroom, disabled WC,
      wheelchair accessible toilet`,
    words: `wheelchair toilet, disabled loo, accessible loo, disabled restroom, disabled bathroom, handicap restroom,
      handicapped bathroom`,
    otherwise: `toilets`,
  },
  {
    names: `Changing Places`,
    words: `hoist, adult changing`,
    partOf: `accessible toilet`,
    otherwise: `accessible toilet, toilets`,
  },
  {
    names: `baby changing, baby change, nappy changing, diaper changing`,
    words: `nappy, diaper, change nappy, change diaper, changing table`,
    otherwise: `baby feeding, toilets`,
  },
  {
    names: `baby feeding, breastfeeding, infant feeding, lactation, feeding room, nursing room`,
    words: `breastfeed, feed baby, breast pump`,
  },
  { names: `parents' room, parenting room`, partOf: `baby changing, baby feeding` },
  {
    names: `food, food and drink, refreshments, catering`,
    words: `eat, eating, hungry, starving, drink, thirsty, snack, sandwich, bite to eat, café, coffee, lunch, vegan,
      vegetarian, halal, kosher, gluten free, takeaway, takeout, fast food, healthy food, cold drink, soft drink, soda,
      peckish`,
  },
  {
    names: `café, coffee shop, coffee, coffee bar, tea room, tea bar, espresso bar`,
    words: `tea, cup of tea, cup of coffee, cuppa, latte, cappuccino, flat white, cake, hot drink, Costa, Starbucks,
      brew, muffin, pastry, hot chocolate, RVS, WRVS`,
    otherwise: `restaurant, food`,
  },
  {
    names: `restaurant, canteen, cafeteria, food court, dining room, dining, bistro, diner, eatery`,
    words: `lunch, breakfast, dinner, supper, meal, hot food, hot meal, food, eat, hungry, brekkie, brunch, soup,
      salad`,
    otherwise: `café, food`,
  },
  { names: `vending machines, vending, snack machine, drinks machine`, otherwise: `food` },
  { names: `drinking water, water fountain, drinking fountain, water cooler, bubbler`, words: `water` },
  {
    names: `shop, convenience store, retail`,
    words: `store, kiosk, toiletries, toothbrush, toothpaste, sweets, candy, lollies, chocolate, groceries, shopping,
      WHSmith, corner shop, mini market, tissues`,
    otherwise: `gift shop, newsagent, florist`,
  },
  {
    names: `gift shop, gift store, gifts`,
    words: `present, get well card, greeting card, balloons, teddy, soft toy`,
    otherwise: `shop`,
  },
  {
    names: `newsagent, newsstand, newsagency`,
    words: `newspaper, paper, magazine, stamps`,
    otherwise: `shop, gift shop`,
  },
  { names: `florist, flower shop, flowers`, words: `bouquet`, otherwise: `gift shop, shop` },
  {
    names: `cash machine, ATM, cashpoint, cash dispenser`,
    words: `cash, money, withdraw, hole in the wall, bank machine`,
  },
  {
    names: `car park, parking, parking lot, parking garage, car parking, garage, multi-storey, multi-storey car park,
      parking deck, parking structure, MSCP, parking ramp, parkade, carpark, multi-deck`,
    words: `park, parked, car`,
  },
  { names: `valet parking, valet`, partOf: `car park` },
  {
    names: `accessible parking, disabled parking, blue badge, blue badge parking, handicap parking, handicapped parking,
      disability parking, disabled car park, accessible car park, blue badge car park, mobility parking`,
    words: `disabled bay, disabled space, wheelchair parking`,
    otherwise: `car park`,
  },
  {
    names: `parking office, pay station, pay machine, car park office, parking payment`,
    words: `pay for parking, parking permit, parking ticket, parking fine, parking pass, ticket machine`,
    otherwise: `car park`,
  },
  { names: `electric vehicle charging, EV charging, EV charger, car charging`, words: `electric car, charge car, EV` },
  {
    names: `drop-off, set down, kiss and ride, pick-up point, pick-up and drop-off`,
    words: `drop, pick up, dropping off`,
  },
  {
    names: `bike parking, bike, bike rack, bike shed, bike shelter, bike store, bike park`,
    words: `cycling`,
  },
  { names: `taxi rank, taxi, cab, taxi stand, rideshare`, words: `Uber, minicab`, otherwise: `drop-off` },
  {
    names: `chapel, prayer room, multi-faith, multi-faith room, faith centre, sanctuary, interfaith, meditation room,
      reflection room, sacred space, prayer, quiet room, quiet space, contemplation room, spiritual centre`,
    words: `pray, praying, church, mosque, synagogue, temple, worship, mass, communion, religion, religious, Muslim,
      Christian, Jewish, Hindu, Sikh, wudu, Friday prayers`,
    otherwise: `chaplaincy`,
  },
  {
    names: `chaplaincy, spiritual care, pastoral care`,
    words: `chaplain, priest, imam, rabbi, vicar, padre, minister, last rites`,
    otherwise: `chapel`,
  },
  {
    names: `wheelchairs, wheelchair hire, wheelchair loan, shopmobility`,
    words: `mobility scooter, buggy, porter`,
    otherwise: `information desk`,
  },
];

/** All that a car park is offered as, each by its first name. Any other service in its name is only what it is near. */
export const CAR_PARK_SERVICES = `
  car park, valet parking, accessible parking, parking office, electric vehicle charging, drop-off, bike parking,
  taxi rank, shuttle`;

// ---------------------------------------------------------------------------------------------------------------------
// Desks, offices and the rest of a campus
// ---------------------------------------------------------------------------------------------------------------------

export const SUPPORT = [
  { names: `outpatients, OPD, consulting rooms` },
  { names: `entrance, entry, way in`, words: `door, exit, way out` },
  {
    names: `main entrance, front entrance, front door, main door, main lobby`,
    words: `lobby, foyer, atrium, concourse`,
    otherwise: `entrance, information desk`,
  },
  { names: `lift, elevator` },
  { names: `stairs, staircase, stairwell` },
  {
    names: `information desk, information, info, info desk, help desk, enquiries, inquiries, front desk, welcome desk,
      main reception, information point, concierge, guest services, visitor information`,
    words: `help, lost, check in, sign in, visiting hours, visiting times, visitor pass, visitor badge`,
    otherwise: `reception`,
  },
  { names: `reception, receptionist, reception desk`, otherwise: `information desk` },
  {
    names: `admissions, admitting, registration, patient registration, patient access, admissions lounge`,
    words: `register, being admitted`,
  },
  {
    names: `discharge lounge, departure lounge, transit lounge, discharge, going home lounge, discharge hub`,
    words: `going home, discharged, go home`,
  },
  {
    names: `patient advice and liaison, PALS, patient relations, patient experience, patient advocate, patient liaison,
      patient advocacy, consumer liaison, patient advice, complaints, consumer feedback, patient feedback,
      patient representative, compliments and complaints, ombudsman`,
    words: `complain, feedback, compliment, concern, advocate, unhappy`,
  },
  {
    names: `appointments line, appointments office, booking office, bookings, scheduling`,
    words: `appointments, cancel, rebook, reschedule, change appointment, cancel appointment, book appointment`,
  },
  { names: `switchboard, operator, main number, main line`, words: `call centre, contact centre` },
  {
    names: `cashier, cash office, cashier's office, billing, patient accounts, general office,
      patient financial services, accounts office, financial counselling, financial assistance, business office,
      patient billing`,
    words: `pay, fees, bill, pay bill, payment, invoice, insurance, expenses, refund, reimbursement, copay, Medicare,
      Medicaid, health fund, payment plan, estimate`,
  },
  {
    names: `patient travel, travel office, travel assistance, travel costs, travel expenses, fares office`,
    words: `fares, travel claim, travel subsidy, mileage, IPTAAS, PTSS, VPTAS`,
    otherwise: `cashier, patient transport`,
  },
  { names: `overseas visitors, overseas patients, international patients` },
  {
    names: `medical records, health records, health information, release of information, health information management,
      clinical records, patient records`,
    words: `records, notes, subject access, chart, medical notes, HIM, ROI, freedom of information, FOI, MyChart,
      patient portal`,
  },
  {
    names: `lost property, lost and found`,
    words: `lost phone, lost keys, lost bag, lost glasses, lost coat, left behind, wallet, purse, handbag, umbrella,
      belongings, mislaid, misplaced, lost wallet, lost purse, lost item, lost something, lost ring, lost jacket,
      left phone, left bag, left coat, left keys, left glasses, left jacket, left something, missing phone, missing bag,
      handed in`,
    otherwise: `security, information desk`,
  },
  {
    names: `security, security office, public safety, campus police, hospital police, protective services`,
    words: `guard, stolen, theft, ID badge, escort`,
  },
  {
    names: `bereavement, bereavement office, bereavement support, decedent affairs`,
    words: `death, death certificate, died, passed away, grief, bereaved, funeral, register a death`,
  },
  { names: `mortuary, morgue, chapel of rest`, words: `post mortem, autopsy, coroner`, otherwise: `bereavement` },
  {
    names: `interpreters, interpreting, translation, translator, language services`,
    words: `sign language, BSL, ASL, Auslan, translate, speak English, Spanish, Mandarin, Cantonese, Arabic, Urdu,
      Punjabi, Bengali, Vietnamese, Somali`,
  },
  {
    names: `social work, social worker, social services, social care, case management, care coordination,
      care management`,
    words: `discharge planning, case manager, benefits advice, welfare, housing, homeless`,
  },
  {
    names: `safeguarding, child protection`,
    words: `domestic violence, domestic abuse, family violence`,
    otherwise: `social work`,
  },
  {
    names: `justice of the peace, JP, notary, notary public, commissioner for oaths`,
    words: `statutory declaration, stat dec, affidavit, certified copy, certify, notarise, witness signature`,
  },
  {
    names: `child life, play therapy, play specialists, playroom, play area, Starlight Room`,
    words: `playground, toys`,
  },
  { names: `hospital school, schoolroom` },
  { names: `veterans, veterans liaison, armed forces`, words: `DVA` },
  { names: `carers, carer support, caregiver support, caregiver` },
  { names: `learning disability, intellectual disability`, words: `autism` },
  {
    names: `Aboriginal health, Aboriginal liaison, Indigenous health, First Nations, Torres Strait Islander, Aboriginal,
      Indigenous, Indigenous liaison, Aboriginal and Torres Strait Islander, ALO, AHLO, ILO, ATSI, Koori`,
  },
  {
    names: `patient transport, hospital transport, PTS, non-emergency transport, transport office`,
    words: `ride home, lift home`,
  },
  { names: `volunteers, voluntary services, volunteering, League of Friends, auxiliary` },
  { names: `charity, fundraising, charity office`, words: `donate, donation` },
  { names: `occupational health, occ health, occy health, employee health, staff health` },
  { names: `human resources, HR, personnel, recruitment`, words: `jobs, job interview, payroll` },
  {
    names: `education centre, postgraduate centre, training centre, learning centre, medical education, PGMC`,
    words: `seminar, teaching, students`,
  },
  { names: `lecture theatre, auditorium, lecture hall, conference centre`, otherwise: `education centre` },
  { names: `research, clinical research, clinical trials` },
  { names: `library, knowledge centre` },
  { names: `estates, facilities management, maintenance` },
  { names: `goods in, loading bay, loading dock, goods inwards` },
  { names: `administration, admin, headquarters, HQ` },
  { names: `crèche, childcare, day nursery, nursery, daycare` },
  {
    names: `accommodation, lodging, guest house, Ronald McDonald House, patient hotel, family housing,
      hospitality house, relatives' accommodation`,
    words: `hotel, stay overnight, overnight stay, somewhere to stay, somewhere to sleep, stay the night`,
  },
  {
    names: `waiting room, waiting area, relatives' room, family room, family lounge, waiting lounge, family waiting,
      visitors' lounge`,
    words: `wait, waiting, sit, seating`,
  },
  { names: `garden, courtyard`, words: `fresh air` },
  { names: `smoking area, smoking shelter`, words: `smoke, cigarette, vape` },
  { names: `Wi-Fi, internet` },
  { names: `phone charging, phone charger`, words: `charge phone` },
  { names: `post box, mailbox, post office, post room, mail room` },
  { names: `hairdresser, hair salon, barber, barber shop, beauty salon`, words: `haircut` },
  { names: `fitness centre, leisure centre` },
  { names: `bus, bus stop, bus station, buses, coach` },
  { names: `train, train station, railway station, railway, rail, metro, subway, underground` },
  { names: `tram, tram stop, light rail, streetcar` },
  { names: `shuttle, shuttle bus, park and ride, courtesy bus` },

  // Few hospitals have these. They are listed so that "car wash" is not taken for a car park.
  { names: `car wash` },
  { names: `car hire, car rental` },
  { names: `bottle shop, liquor store, off licence, bottle-o` },
  { names: `food bank` },
  { names: `car repair, car dealership, auto repair, mechanic`, words: `oil change, car insurance` },
  { names: `travel agent, travel agency` },
  { names: `shopping mall` },
  { names: `shoe shop, shoe store` },
  { names: `theme park, water park, amusement park` },
  { names: `phone shop, phone store, phone repair` },
  { names: `bike shop, bike repair` },
  { names: `petrol station, gas station, filling station` },
  { names: `police, police station` },
  { names: `fire station` },
  { names: `swimming pool` },
  { names: `cinema, movie theatre` },
  {
    names: `veterinary, vet, veterinarian, vet surgery, veterinary surgery, animal hospital, pet shop, pet store`,
    words: `pet food, dog food, cat food, dog walker`,
  },
];

// ---------------------------------------------------------------------------------------------------------------------
// Small words
// ---------------------------------------------------------------------------------------------------------------------

/** Each word on the right is read as the one on the left. */
export const SAME_WORDS = {
  department: `dept, dpt`,
  centre: `ctr, cntr`,
  service: `svc, svcs`,
  ward: `wd, wrd`,
  suite: `ste`,
  building: `bldg, bld, blg, bldng, gebäude, geb`,
  block: `blk`,
  pavilion: `pav`,
  house: `hse`,
  floor: `level, lvl, lv, flr`,
  ground: `gnd, grd`,
  north: `nth`,
  south: `sth`,
  station: `stn`,
  office: `ofc`,
  management: `mgmt`,
  outpatients: `outpt, outpts`,
  appointment: `appt`,
  hospital: `hosp`,
  room: `rm`,
  scan: `scanner, scanners, scanning`,
  laboratory: `lab, labs`,
  bike: `bicycle, bicycles, cycle, cycles`,
  road: `rd`,
  st: `saint, street`,
  storey: `story`,
  women: `woman`,
  broken: `broke, fractured`,
  prostate: `prostrate`,
  counselling: `counseling`,
  counsellor: `counselor`,
  not: `cant, cannot, couldnt, wont, isnt, arent, wasnt, aint, hasnt, havent, dont, doesnt, didnt, unable`,
  towards: `to`, // so that "to" is not taken for T&O
  myself: `himself, herself, themselves, themself`,
};

/** From zero upwards. A slash offers a choice. */
export const NUMBERS = `
  zero, one/first, two/second/ii, three/third/iii, four/fourth, five/fifth, six/sixth, seven/seventh, eight/eighth,
  nine/ninth, ten/tenth, eleven/eleventh, twelve/twelfth, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen,
  nineteen`;

/** From twenty upwards. */
export const TENS = `twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety`;

/** A number or letter after one of these belongs to it, so "ward 99" finds no other ward. */
export const NUMBERED = `
  ward, clinic, building, floor, room, gate, zone, area, block, wing, bay, suite, unit, department, theatre, park,
  parking, lot, garage, entrance, door, lift, desk, reception, outpatients, bus, tram, route, line, stop, stand,
  station, pod, bed, tower, pavilion, deck`;

/** Words that only join a name together. */
export const JOINING_WORDS = `and, of, the, for, my, his, her, our, their, your, an, some`;

/** One hospital's Eye Clinic is another's Eye Unit. */
export const PLACE_KINDS = `clinic, department, unit, centre, service, suite`;

/** These do not make a place any less the general one, and a query loses nothing without them. */
export const GENERAL_WORDS = `
  main, general, adult, public, visitor, patient, hospital, campus, site, central, building, floor, area, point, team,
  facility, route, number, clinical`;

/** The word after one of these is somebody's name, which a place need not match. */
export const TITLES = `Dr, Mr, Mrs, Miss, Prof, Professor`;

/** Ordinary words that hospitals are named with. When search leaves one out, it says so, as it does for any name. */
export const HOSPITAL_NAME_WORDS = `
  St, royal, king, queen, prince, princess, university, college, memorial, county, district, mount, mercy, infirmary`;

/** Whatever comes just before one of these may be a name too: "city hospital". */
export const SITE_WORDS = `hospital, general, campus, site, building, house, wing`;

/** These narrow a search, but are too broad to be its answer when the rest was not found: "nephrology ward". */
export const BROAD_WORDS = `
  ward, outpatients, inpatients, room, office, desk, reception, entrance, door, lift, stairs, wing, block, house, zone,
  surgery, surgical, surgeon, medicine, medical, therapy, care, health, information, help, lost, appointment, booking,
  north, south, east, west, car, water, pain, store, paper, broken, hand, drop, pick`;

/** The word before one of these makes another thing of it: a shoe shop is not the shop, nor a sleep lab the lab. */
export const WORDS_WITH_SORTS = `shop, store, food, park, garage, laboratory, surgery, theatre, garden, hotel, bike`;

/** The words of a sentence or a letter that say nothing of where to go. */
export const FILLER_WORDS = `
  a, about, actually, after, afternoon, again, all, already, also, always, am, any, anyone, anything, anywhere,
  appointment, are, around, arrive, arrived, arvo, as, ask, asked, at, attend, available, away, bad, be, because,
  been, before, being, best, big, bit, book, booked, borrow, bring, brother, but, buy, by, call, called, came, can,
  catch, cheap, check, checked, checkup, close, closest, collect, collecting, come, coming, condition, consultant,
  consultation, contact, could, dad, date, dear, decent, did, different, directions, disease, do, doctor, does, doing,
  done, down, dr, due, enough, evening, exam, father, feel, feeling, find, finding, follow, free, friend, from, get,
  getting, give, go, goes, going, gone, good, got, grab, grandad, grandfather, grandma, grandmother, grandpa, had,
  has, have, having, he, hello, help, here, hi, him, hours, how, hurt, hurts, husband, i, i'd, i'm, i've, if, in,
  inside, into, is, issue, it, just, kind, know, last, late, leave, let, letter, like, little, local, locate, located,
  location, look, looked, looking, make, maybe, me, meet, might, miss, mom, more, morning, mother, mr, mrs, much, mum,
  must, nan, near, nearby, nearest, need, needed, new, next, NHS, nice, no, not, now, nurse, off, on, only, onsite,
  open, opening, or, other, out, over, partner, pay, person, phone, pick, picking, place, please, pls, problem,
  proper, put, quick, quickest, quickly, quite, reach, really, referral, referred, relative, removal, removed, report,
  right, said, same, say, scheduled, see, seeing, seen, send, sent, she, should, show, sister, small, so, somebody,
  someone, something, somewhere, soon, sore, sorry, sort, speak, specialist, stay, staying, still, supposed, sure,
  take, taken, taking, talk, telephone, tell, test, tested, thank, that, them, then, there, they, thing, think, this,
  time, to, today, told, tomorrow, tonight, too, treatment, trouble, trust, try, trying, until, up, urgently, us, use,
  very, via, visit, visiting, wait, waiting, want, wanted, was, way, we, week, well, were, what, when, where,
  whereabouts, which, who, why, wife, will, with, would, yesterday, you`;

/** What follows one of these is a landmark, and not where to go: "toilets near cardiology". */
export const NEAR_WORDS = `near, next, close, beside, opposite, outside, from, after, before, while, during`;

/** A number beside one of these is a date or a time, and no part of an address. */
export const DATE_WORDS = `
  January, February, March, April, May, June, July, August, September, October, November, December, Jan, Feb, Apr, Aug,
  Sept, Oct, Nov, Dec, Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday, am, pm, o'clock`;

/** No common English word is taken for a slip, nor any word in this file. These rarer ones are here for that alone. */
export const OTHER_REAL_WORDS = `
  anthropology, archaeology, astrology, cosmetology, criminology, embryology, herpetology, horology, meteorology,
  mycology, numerology, ontology, ornithology, pharmacology, phlebology, phrenology, physician, psychic, serology,
  sociology, toxicology, zoology, chiropractor, homeopathy, hypnotherapy, hypnosis, osteopath, photography, aquarium,
  bakery, banking, bingo, blond, bloom, bowling, brewery, bride, burger, butcher, camping, canal, cart, casino,
  circus, dancer, denial, dessert, ferry, gym, hostel, kitten, laundry, lever, lottery, lunge, mall, motel, plumber,
  rental, salon, sauna, scam, ski, skiing, snake, spa, spice, stadium, steak, stripe, sushi, tattoo, yoga,
  zoo, launderette, laundrette, laundromat, blurring, overran, overrun, scabbed, stubbed, swabbed, swabbing`;
