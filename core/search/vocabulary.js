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
//   otherwise  Where to send people when the hospital has no such place, best first, each by its first name. With
//              none, search finds nothing, which is better than the wrong door.

// ---------------------------------------------------------------------------------------------------------------------
// Emergencies
// ---------------------------------------------------------------------------------------------------------------------

/**
 * These raise the Emergency card. Every word of a phrase must be typed, close together and in any order. A slash
 * offers a choice: "chest pain/hurts" matches "chest pain", "pain in my chest" and "my chest hurts".
 */
export const EMERGENCY_PHRASES = `
  call/need/get/send/phone ambulance, urgent/urgently help, life threatening, dying,
  chest painful/hurts/hurting/tight/tightness/pressure/crushing/heavy/ache, heart attack/stopped/pain/hurts,
  cardiac arrest, no pulse/heartbeat,
  cant/cannot/not/isnt/unable/stopped/difficulty/difficult/trouble/struggling/hard/barely breathe/breathing/breath,
  short/shortness/out breath, gasping, choking/choked, suffocating, drowning/drowned, asthma attack,
  blue lips/turning/turned, throat/tongue closing/swelling/swollen, anaphylactic, allergic reaction,
  face/facial/mouth droop/drooping/drooped/droopy/dropped/numb, slurred/slurring, side weak/weakness/numb,
  arm weak/weakness/numb, cant/cannot move, paralysed/paralyzed, worst/thunderclap/severe headache,
  sudden/suddenly confusion/confused/blind/blindness/weakness/numbness/headache/vision/sight,
  bleeding/bleed heavy/heavily/badly/bad/severe/lot/stop/stopping/uncontrolled/pregnant/pregnancy,
  haemorrhage/haemorrhaging, blood vomiting/coughing/throwing/losing/loss/pouring,
  stabbed/stabbing/stab, gunshot, been shot, deep cut/wound, head hit/banged, broken neck/back,
  severe/bad/badly/serious burn/burned/burnt/injury/injured/hurt, severe/unbearable pain, electrocuted, electric shock,
  car crash/hit, run over,
  unconscious, unresponsive, not/isnt responding/waking, wont/cant/cannot wake, collapsed/collapse, passed/passing out,
  fainted, convulsion/convulsing, having fit, baby/child floppy/fitting,
  overdose/overdosed, many/much pills/tablets/paracetamol/insulin/medicine, poisoned/poisoning,
  swallowed/drank battery/bleach/magnet/chemical/pills/tablets, snake bite, rash fade/fading,
  suicidal, kill/killing/harm/harming/hurt/hurting/hang myself/himself/herself/themselves,
  want/going die, end/ending/take my/his/her/their life, end it all, dont want live, mental crisis,
  baby not/isnt/stopped moving`;

/** These raise the card too, unless one of the CALM_WORDS stands beside them, as in "stroke ward". */
export const EMERGENCY_OR_PLACE = `
  emergency, 999, 911, 112, 000, stroke, chest pain, seizure, sepsis, meningitis, anaphylaxis, epipen, head injury,
  poison, suicide, self harm/harming, in/into labour, waters broken, baby coming, cpr, defibrillator/defib/aed`;

/** These show that a place is meant. So do the PLACE_KINDS and the NUMBERED words. */
export const CALM_WORDS = `
  ward, room, team, nurse, doctor, consultant, specialist, medicine, surgery, outpatients, rehab, rehabilitation,
  recovery, therapy, assessment, prevention, support, group, association, class, course, training, research, follow,
  review, appointment, entrance, exit, parking, contact, care`;

// ---------------------------------------------------------------------------------------------------------------------
// Whom a place is for. Such a place comes after the general one, unless the query asks for it.
// ---------------------------------------------------------------------------------------------------------------------

export const AUDIENCES = [
  {
    names: `children's, paediatrics, paeds, child, child health, kids, young people, children and young people`,
    words: `son, daughter, toddler, infant, boy, girl, little one, grandson, granddaughter, teenager, teen, adolescent,
      PICU, baby doctor`,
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
      emergency medicine, emergency care, emerg`,
    words: `accident, ambulance, resus, resuscitation, majors, triage, trauma centre, major trauma, concussion,
      bleeding`,
    otherwise: `urgent care, minor injuries`,
  },
  {
    names: `urgent care, urgent treatment centre, UTC, UCC, walk-in centre, immediate care, express care,
      priority care`,
    words: `urgent, no appointment, without an appointment, fever, high temperature`,
    otherwise: `minor injuries, emergency department`,
  },
  {
    names: `minor injuries, MIU, minors`,
    words: `cut, cut finger, cut hand, sprain, sprained, sprained ankle, sprained wrist, twisted ankle, stitches, bite,
      dog bite, sting, stung, bruise, sling, graze, splinter, injury, injured, first aid`,
    otherwise: `urgent care, emergency department`,
  },
  { names: `out of hours, after hours, OOH, out of hours GP`, otherwise: `urgent care` },
  {
    names: `general practice, GP, GP surgery, general practitioner, primary care, family medicine, family practice,
      family doctor, PCP`,
  },
  { names: `same day emergency care, SDEC, ambulatory care, ambulatory emergency care, AEC, AECU, ACU` },
  {
    names: `acute medical unit, AMU, acute medicine, medical assessment unit, MAU, acute assessment unit, AAU, EAU,
      emergency assessment unit, medical admissions, acute admissions`,
  },
  { names: `surgical assessment unit, SAU, emergency surgical unit, acute surgical unit` },
  { names: `clinical decisions unit, CDU, observation unit, short stay, SSU` },
  {
    names: `intensive care, ICU, ITU, critical care, intensive therapy unit, intensive treatment unit`,
    words: `life support, ventilator, coma, intensivist, MICU, SICU, PICU`,
    otherwise: `high dependency`,
  },
  { names: `high dependency, HDU, step down, progressive care`, otherwise: `intensive care` },

  // Heart, blood vessels and lungs
  {
    names: `cardiology, heart clinic, cardiac, cardio, cardiovascular`,
    words: `angina, palpitations, arrhythmia, atrial fibrillation, AF, afib, heart failure, murmur, valve, heartbeat,
      blood pressure, high blood pressure, hypertension, cholesterol, heart disease, cardiomyopathy, electrophysiology`,
    otherwise: `cardiac investigations, coronary care`,
  },
  { names: `coronary care, CCU, cardiac care, cardiac intensive care, CICU`, otherwise: `intensive care, cardiology` },
  {
    names: `cath lab, catheter lab, cardiac catheter, cardiac catheter lab, cardiac cath lab,
      cardiac catheterisation, angiography, interventional cardiology`,
    words: `angiogram, angioplasty, stent, PCI, ablation, cardioversion`,
    otherwise: `cardiology`,
  },
  { names: `cardiac rehabilitation, cardiac rehab, heart rehab`, otherwise: `cardiology` },
  {
    names: `cardiothoracic surgery, cardiothoracic, cardiac surgery, heart surgery, thoracic surgery`,
    words: `bypass, heart bypass, CABG, open heart surgery, heart operation, valve replacement`,
    otherwise: `cardiology`,
  },
  {
    names: `vascular, vascular surgery, vein clinic`,
    words: `varicose veins, artery, aneurysm, AAA, circulation, carotid, claudication, blood vessels`,
  },
  {
    names: `respiratory, respiratory medicine, chest clinic, lung clinic, pulmonology, pulmonary, pulmonary medicine,
      thoracic medicine, chest medicine`,
    words: `asthma, COPD, emphysema, bronchitis, bronchiectasis, breathing, breathless, breathlessness, cough, wheeze,
      pneumonia, TB, tuberculosis, cystic fibrosis, inhaler, oxygen, sarcoidosis`,
    otherwise: `lung function`,
  },
  {
    names: `sleep clinic, sleep medicine, sleep lab, sleep studies, sleep disorders`,
    words: `sleep apnoea, apnoea, snoring, snore, sleeping, CPAP, insomnia, narcolepsy`,
    otherwise: `respiratory`,
  },

  // Brain and mind
  {
    names: `neurology, neuro, neurosciences`,
    words: `brain, nerves, epilepsy, seizures, fits, migraine, headache, MS, multiple sclerosis, Parkinson's, tremor,
      motor neurone disease, MND, ALS, neuropathy, Huntington's, nervous system`,
  },
  { names: `neurosurgery, brain surgery, neurosurgeon`, words: `brain tumour, hydrocephalus`, otherwise: `neurology` },
  {
    names: `stroke unit, acute stroke unit, hyperacute stroke unit, HASU, ASU, stroke medicine`,
    words: `TIA, mini stroke, CVA`,
    otherwise: `neurology`,
  },
  {
    names: `memory clinic, memory assessment, dementia, cognitive disorders`,
    words: `Alzheimer's, memory loss, forgetful`,
    otherwise: `elderly care, neurology`,
  },
  {
    names: `mental health, psychiatry, psychiatric, psych, behavioural health, psychological medicine`,
    words: `depression, depressed, anxiety, panic attacks, bipolar, schizophrenia, psychosis, PTSD, OCD, ADHD, stress,
      crisis team, eating disorder, anorexia, bulimia, mental illness, suicide, suicidal, self harm, mental`,
    otherwise: `psychology`,
  },
  {
    names: `psychology, clinical psychology, counselling, counsellor, psychotherapy, talking therapies`,
    words: `CBT`,
    otherwise: `mental health`,
  },
  { names: `CAMHS, child and adolescent mental health, CYMHS, child psychiatry`, otherwise: `mental health` },
  {
    names: `addiction, drug and alcohol, substance misuse, substance abuse, alcohol and other drugs, AOD`,
    words: `alcohol, alcoholism, detox, methadone`,
  },
  { names: `stop smoking, smoking cessation, quit smoking, tobacco dependency`, words: `give up smoking, nicotine` },

  // Eyes, ears and mouth
  {
    names: `ophthalmology, eye clinic, ophthalmic, eye care, eye infirmary, eye institute`,
    words: `cataract, cataract surgery, cataract operation, glaucoma, macular, macular degeneration, retina, vision,
      sight, eyesight, cornea, blurred vision, blurry, floaters, visual fields, eye injection, eye drops, retinopathy`,
    otherwise: `optometry`,
  },
  {
    names: `optometry, optician, optical`,
    words: `glasses, spectacles, contact lenses, eye test, eye exam, sight test, low vision`,
    otherwise: `ophthalmology`,
  },
  { names: `orthoptics, orthoptist`, words: `squint, lazy eye, double vision`, otherwise: `ophthalmology` },
  {
    names: `eye casualty, eye emergency, emergency eye clinic, eye A&E, urgent eye care`,
    words: `eye injury`,
    otherwise: `ophthalmology, emergency department`,
  },
  {
    names: `ear nose and throat, ENT, otolaryngology, otorhinolaryngology, ORL, head and neck`,
    words: `ear, nose, throat, tonsils, tonsillitis, tonsillectomy, adenoids, sinus, sinuses, sinusitis, grommets,
      earache, ear infection, ear wax, nosebleed, voice, larynx, vertigo, dizziness, dizzy, otology, microsuction`,
  },
  {
    names: `audiology, hearing clinic, hearing and balance, hearing aids`,
    words: `hearing test, hearing loss, hear, deaf, deafness, tinnitus, cochlear implant, audiogram, balance, ear test,
      hearing aid repair, hearing aid batteries, hard of hearing`,
    otherwise: `ear nose and throat`,
  },
  {
    names: `dental, dentist, dentistry, oral health, dental surgery`,
    words: `teeth, tooth, toothache, gums, dentures, filling, root canal, hygienist`,
    otherwise: `maxillofacial, orthodontics`,
  },
  {
    names: `maxillofacial, oral surgery, oral and maxillofacial, oral and maxillofacial surgery, maxillofacial surgery,
      max fax, max facs, OMFS`,
    words: `jaw, mouth, wisdom teeth, wisdom tooth, tooth extraction, facial surgery`,
    otherwise: `dental`,
  },
  { names: `orthodontics, orthodontist`, words: `braces, retainer`, otherwise: `dental, maxillofacial` },

  // Digestion, kidneys and glands
  {
    names: `gastroenterology, gastro, GI, gastrointestinal, digestive diseases, digestive health`,
    words: `stomach, tummy, belly, gut, bowel, abdomen, abdominal, digestion, digestive, IBS, IBD, Crohn's, colitis,
      coeliac, reflux, acid reflux, heartburn, indigestion, constipation, diarrhoea, oesophagus, pancreas, intestine,
      irritable bowel, stomach ulcer`,
    otherwise: `endoscopy, colorectal`,
  },
  {
    names: `hepatology, liver clinic, hepatobiliary, HPB`,
    words: `hepatitis, cirrhosis, jaundice, fibroscan`,
    otherwise: `gastroenterology`,
  },
  {
    names: `colorectal, colorectal surgery, bowel surgery, proctology, lower GI`,
    words: `piles, haemorrhoids, colon, rectum, rectal`,
    otherwise: `general surgery, gastroenterology`,
  },
  { names: `stoma care, stoma, ostomy, stomal therapy`, words: `colostomy, ileostomy`, otherwise: `colorectal` },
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
    names: `urology`,
    words: `bladder, prostate, kidney stones, urine, urinary, waterworks, catheter, vasectomy, cystoscopy, testicle,
      circumcision, erectile dysfunction, UTI, urodynamics, lithotripsy, TWOC, penis`,
  },
  { names: `continence, bladder and bowel, pelvic floor, pelvic health`, words: `incontinence`, otherwise: `urology` },
  { names: `transplant, transplantation`, words: `organ donation` },
  {
    names: `diabetes, diabetic, diabetology`,
    words: `insulin, insulin pump, blood sugar, sugar, glucose, type 1 diabetes, type 2 diabetes`,
    otherwise: `endocrinology`,
  },
  {
    names: `endocrinology, endocrine, hormone clinic, metabolic`,
    words: `thyroid, pituitary, adrenal, glands, goitre`,
    otherwise: `diabetes`,
  },
  {
    names: `weight management, bariatrics, bariatric surgery, obesity`,
    words: `weight, weight loss, lose weight, gastric band, gastric bypass, gastric sleeve`,
    otherwise: `dietetics`,
  },

  // Bones, joints and skin
  {
    names: `orthopaedics, ortho, trauma and orthopaedics, orthopaedic surgery, orthopaedist, bone and joint,
      musculoskeletal, MSK`,
    words: `bone, joint, hip, knee, shoulder, elbow, wrist, ankle, hip replacement, knee replacement, joint replacement,
      hip surgery, knee surgery, ligament, ACL, cartilage, tendon, arthroscopy, osteoarthritis, bunion`,
    otherwise: `fracture clinic`,
  },
  {
    names: `fracture clinic, trauma clinic`,
    words: `broken, broken bone, broken arm, broken leg, broken wrist, broken ankle, broken foot,
      broken finger, broken toe, broken hand, broken hip, broken collarbone, broken elbow, broken shoulder, dislocated`,
    otherwise: `orthopaedics, minor injuries, emergency department`,
  },
  {
    names: `plaster room, cast room, casting`,
    words: `plaster, cast, plaster cast, cast removal`,
    otherwise: `fracture clinic, orthopaedics`,
  },
  {
    names: `spinal, spine clinic, spinal surgery, spinal injuries`,
    words: `back pain, bad back, back problem, neck pain, sciatica, scoliosis, slipped disc`,
    otherwise: `orthopaedics, pain clinic, physiotherapy`,
  },
  { names: `sports medicine, sports injuries, sport and exercise medicine`, otherwise: `orthopaedics, physiotherapy` },
  {
    names: `hand clinic, hand therapy, hand surgery`,
    words: `carpal tunnel, finger, thumb`,
    otherwise: `orthopaedics, plastic surgery`,
  },
  {
    names: `rheumatology, arthritis clinic`,
    words: `rheumatoid, rheumatoid arthritis, rheumatism, lupus, gout, fibromyalgia, joint pain, vasculitis,
      polymyalgia, ankylosing spondylitis`,
  },
  { names: `pain clinic, pain management, pain medicine, chronic pain, pain relief`, words: `nerve block` },
  {
    names: `dermatology, skin clinic, derm`,
    words: `rash, eczema, psoriasis, acne, mole, mole check, wart, melanoma, skin cancer, itch, itchy, hair loss,
      alopecia, phototherapy, patch test, dermatitis, rosacea, lesion, spots`,
  },
  {
    names: `plastic surgery, plastics, reconstructive surgery, plastic and reconstructive surgery, cosmetic surgery`,
    words: `skin graft, scar, cleft palate`,
  },
  { names: `burns unit, burn care`, words: `scald` },
  {
    names: `wound care, tissue viability, wound clinic, dressing clinic`,
    words: `leg ulcer, pressure sore, bandage, dressing change, stitches out`,
  },

  // Cancer, blood and infection
  {
    names: `oncology, cancer centre, cancer care, medical oncology, clinical oncology, cancer institute`,
    words: `tumour, carcinoma, sarcoma, cancer treatment, lung cancer, bowel cancer, prostate cancer`,
    otherwise: `chemotherapy, radiotherapy, cancer support`,
  },
  { names: `chemotherapy, chemo, SACT`, words: `immunotherapy`, otherwise: `oncology, infusion centre` },
  {
    names: `radiotherapy, radiation therapy, radiation oncology`,
    words: `radiation, radiation treatment, linac, brachytherapy, proton beam`,
    otherwise: `oncology`,
  },
  {
    names: `cancer support, Macmillan, Maggie's, cancer information, cancer information and support`,
    words: `wigs`,
    otherwise: `oncology`,
  },
  { names: `infusion centre, medical day unit, IV therapy, planned investigation unit`, words: `drip, iron infusion` },
  {
    names: `haematology, haem, blood disorders`,
    words: `anaemia, leukaemia, lymphoma, myeloma, sickle cell, thalassaemia, haemophilia, bone marrow, blood cancer,
      blood doctor, blood specialist, transfusion, blood transfusion, platelets`,
  },
  {
    names: `anticoagulation, anticoagulant, warfarin clinic, INR, coumadin clinic, thrombosis`,
    words: `blood thinners, blood clot, clot, DVT`,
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
  { names: `allergy, immunology, allergist`, words: `hay fever, hives, allergic, allergy test, immune system` },
  { names: `infectious diseases, tropical medicine, infection clinic`, words: `malaria, travel clinic` },
  {
    names: `vaccination, immunisation, vaccine`,
    words: `jab, flu jab, flu shot, flu vaccine, covid jab, covid vaccine, booster`,
  },
  {
    names: `sexual health, GUM clinic, genitourinary medicine, STI clinic, STD clinic`,
    words: `HIV, HIV test, chlamydia, gonorrhoea, herpes, syphilis, condoms, STI test, STD test`,
  },
  {
    names: `family planning, contraception, birth control, reproductive health`,
    words: `coil, IUD, morning after pill, abortion, termination`,
    otherwise: `sexual health, gynaecology`,
  },

  // Women and babies
  {
    names: `gynaecology, gynae, gyn, gyno, women's health, women's centre, obstetrics and gynaecology, OB/GYN, O&G,
      obs and gynae`,
    words: `periods, menopause, HRT, endometriosis, fibroids, ovary, ovarian, womb, uterus, hysterectomy, prolapse,
      PCOS, pelvic pain, vagina, hysteroscopy`,
  },
  {
    names: `colposcopy, cervical screening`,
    words: `smear, smear test, pap smear, pap test, cervix`,
    otherwise: `gynaecology`,
  },
  {
    names: `maternity, obstetrics, OB, obs, midwifery, obstetrics and gynaecology, mother and baby`,
    words: `baby, having a baby, new baby`,
    otherwise: `labour ward, antenatal, birth centre, postnatal`,
  },
  {
    names: `antenatal, prenatal, pregnancy clinic, ANC, antenatal care, prenatal care, maternity outpatients`,
    words: `pregnant, midwife, midwives, expecting, anti-natal, fetal medicine, amniocentesis, morning sickness`,
    otherwise: `maternity`,
  },
  {
    names: `labour ward, delivery suite, labour and delivery, L&D, delivery room, birth suite, birthing suite`,
    words: `labour, in labour, giving birth, give birth, childbirth, contractions, caesarean, c-section, induction,
      waters broken, having a baby`,
    otherwise: `birth centre, maternity`,
  },
  {
    names: `birth centre, birthing centre, midwife-led unit, midwifery-led unit, MLU`,
    words: `water birth, birthing pool`,
    otherwise: `labour ward, maternity`,
  },
  { names: `postnatal, postpartum`, words: `after birth`, otherwise: `maternity` },
  {
    names: `early pregnancy, EPU, EPAU, EPAS, early pregnancy assessment`,
    words: `miscarriage, ectopic`,
    otherwise: `gynaecology, maternity`,
  },
  {
    names: `maternity assessment, maternity triage, maternity day assessment, pregnancy assessment`,
    words: `reduced movements`,
    otherwise: `labour ward, maternity`,
  },
  {
    names: `neonatal, NICU, SCBU, NNU, neonatology, special care baby unit, neonatal intensive care,
      special care nursery, newborn intensive care, newborn care`,
    words: `newborn, premature, premature baby, preemie, prem baby, incubator, special care, baby intensive care`,
  },
  {
    names: `fertility, IVF, assisted conception, reproductive medicine`,
    words: `infertility, egg freezing, sperm, andrology`,
  },

  // Older people and general medicine
  {
    names: `elderly care, geriatrics, geriatric medicine, care of the elderly, older people, older persons, aged care,
      older adults, frailty, gerontology, elderly, elderly medicine, senior care, medicine for older people`,
    words: `old people, old age, seniors, frail, falls`,
  },
  { names: `general medicine, internal medicine, internist` },

  // Operations
  {
    names: `theatres, operating theatres, operating room, operating suite`,
    words: `operation, op, surgery, recovery room, PACU`,
    otherwise: `day surgery, general surgery`,
  },
  {
    names: `general surgery, surgery, surgical`,
    words: `surgeon, hernia, gallbladder, gallstones, appendix, keyhole surgery, laparoscopy`,
    otherwise: `day surgery`,
  },
  {
    names: `day surgery, day case, day case surgery, day procedure, DSU, ambulatory surgery, same day surgery,
      outpatient surgery, surgical day unit, day treatment`,
    words: `minor operation, minor surgery, minor ops, day operation, day patient`,
    otherwise: `theatres`,
  },
  {
    names: `pre-operative assessment, pre-op, pre-op assessment, pre-operative, pre-assessment, pre-admission,
      pre-admission testing, pre-surgical testing, pre-surgery, POA, POAC`,
    words: `before surgery, before operation`,
  },
  { names: `anaesthetics, anaesthesia, anaesthesiology, anaesthetist`, otherwise: `pre-operative assessment` },

  // Therapies
  {
    names: `physiotherapy, physio, physical therapy, PT`,
    words: `exercises, exercise class, crutches, muscles, back pain, bad back`,
    otherwise: `rehabilitation`,
  },
  { names: `occupational therapy, OT`, words: `home adaptations, daily living aids`, otherwise: `rehabilitation` },
  {
    names: `speech and language therapy, speech therapy, speech pathology, speech and language, SALT, SLT, SLP,
      speech language pathology, speech clinic`,
    words: `stammer, stutter, swallowing, dysphagia, aphasia`,
  },
  {
    names: `rehabilitation, rehab, therapies, allied health, physical medicine, physiatry`,
    otherwise: `physiotherapy`,
  },
  { names: `hydrotherapy, hydro, aquatic therapy, hydrotherapy pool, therapy pool`, otherwise: `physiotherapy` },
  {
    names: `dietetics, dietitian, dietician, nutrition, nutritionist, nutrition and dietetics`,
    words: `diet, dietary, healthy eating, tube feeding`,
  },
  {
    names: `podiatry, chiropody, chiropodist, foot clinic, foot health, foot care`,
    words: `feet, toe, toenail, ingrown toenail, verruca, corns, heel, diabetic foot`,
  },
  {
    names: `orthotics, orthotist, surgical appliances, appliances`,
    words: `insoles, splint, leg brace, knee brace, special shoes`,
    otherwise: `prosthetics`,
  },
  {
    names: `prosthetics, prosthetist, limb centre, limb fitting, artificial limbs`,
    words: `amputee, prosthesis, false leg, artificial leg`,
    otherwise: `orthotics`,
  },
  { names: `genetics, clinical genetics, genomics, geneticist`, words: `genetic testing, DNA, inherited, hereditary` },
  { names: `complementary therapy, integrative medicine`, words: `acupuncture, massage, reflexology, aromatherapy` },
];

// ---------------------------------------------------------------------------------------------------------------------
// Tests. In "knee x-ray" the test says where to go, so these count for more than the part of the body.
// ---------------------------------------------------------------------------------------------------------------------

export const TESTS = [
  {
    names: `phlebotomy, blood test, phlebotomist, blood draw, blood work, blood taking, blood collection, blood testing,
      pathology collection, specimen collection, venepuncture, venipuncture, blood sampling`,
    words: `bloods, blood sample, blood taken, blood drawn, blood tested, take blood, blood count, fasting blood test,
      lab work, lab test, FBC, CBC, cholesterol test, glucose test, PSA`,
    otherwise: `pathology`,
  },
  {
    names: `pathology, laboratory, path lab, laboratory medicine, clinical laboratory`,
    words: `specimen, sample, urine sample, urine test, stool sample, sample drop off, drop off sample, swab, histology,
      histopathology, microbiology, biochemistry, cytology, virology`,
    otherwise: `phlebotomy`,
  },
  {
    names: `radiology, imaging, medical imaging, diagnostic imaging, clinical imaging, diagnostic radiology`,
    words: `scan, diagnostics, fluoroscopy, barium, barium swallow, barium meal`,
    otherwise: `X-ray, CT, MRI, ultrasound`,
  },
  {
    names: `X-ray, radiography, plain film`,
    words: `chest x-ray, x-rayed, ex-ray, radiograph, CXR`,
    otherwise: `radiology`,
  },
  {
    names: `MRI, MRI scan, magnetic resonance, magnetic resonance imaging`,
    words: `brain scan`,
    otherwise: `radiology`,
  },
  { names: `CT, CT scan, CAT scan, computed tomography`, words: `head scan`, otherwise: `radiology` },
  {
    names: `ultrasound, sonography, ultrasound scan, sonogram, USS`,
    words: `doppler, kidney scan, liver scan, abdominal scan, pelvic scan`,
    otherwise: `radiology`,
  },
  {
    names: `maternity ultrasound, obstetric ultrasound, antenatal ultrasound, pregnancy scan, baby scan`,
    words: `dating scan, anomaly scan, growth scan, 12 week scan, 20 week scan, nuchal scan`,
    otherwise: `antenatal, ultrasound, maternity`,
  },
  {
    names: `mammography, mammogram, breast screening, breast imaging, BreastScreen`,
    words: `breast scan, breast x-ray`,
    otherwise: `breast clinic, radiology`,
  },
  { names: `nuclear medicine, molecular imaging`, words: `bone scan, isotope, gamma camera`, otherwise: `radiology` },
  { names: `PET scan, PET-CT, PET imaging`, otherwise: `nuclear medicine, radiology` },
  {
    names: `bone density, DEXA, DXA, bone densitometry, DEXA scan, bone density scan`,
    words: `osteoporosis`,
    otherwise: `radiology, rheumatology`,
  },
  { names: `interventional radiology, IR`, words: `embolisation, PICC line`, otherwise: `radiology` },
  {
    names: `cardiac investigations, cardiac physiology, cardiac diagnostics, cardiac testing, heart tests,
      cardiorespiratory, cardiography`,
    words: `heart monitor, holter, holter monitor, 24 hour tape, stress test, treadmill test, tilt test, pacemaker`,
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
    names: `lung function, pulmonary function, respiratory physiology, respiratory function, spirometry, PFT`,
    words: `breathing test, lung test, peak flow`,
    otherwise: `respiratory`,
  },
  {
    names: `neurophysiology, EEG, clinical neurophysiology, neurodiagnostics, electroencephalogram`,
    words: `EMG, nerve conduction, nerve test, brain waves`,
    otherwise: `neurology`,
  },
  {
    names: `endoscopy, GI lab`,
    words: `colonoscopy, gastroscopy, sigmoidoscopy, OGD, EGD, ERCP, camera, camera test, scope, bowel screening,
      bowel camera, stomach camera, camera down throat`,
    otherwise: `gastroenterology`,
  },
  { names: `bronchoscopy`, otherwise: `endoscopy, respiratory` },
];

// ---------------------------------------------------------------------------------------------------------------------
// Amenities. In "maternity parking" the amenity says where to go, so these too count for more.
// ---------------------------------------------------------------------------------------------------------------------

export const AMENITIES = [
  {
    names: `pharmacy, chemist, dispensary, drugstore, pharmacist`,
    words: `prescription, medicines, medication, meds, tablets, pills, drugs, script, Rx, refill, painkillers,
      paracetamol, ibuprofen, aspirin, antibiotics`,
  },
  {
    names: `toilets, restroom, WC, loo, lavatory, bathroom, washroom, public conveniences`,
    words: `gents, ladies, men's room, ladies' room, women's room, dunny, lav, wee, pee`,
    otherwise: `accessible toilet`,
  },
  {
    names: `accessible toilet, disabled toilet, accessible restroom, accessible WC, Changing Places`,
    words: `wheelchair toilet, disabled loo, handicap restroom, handicapped bathroom, hoist, adult changing`,
    otherwise: `toilets`,
  },
  {
    names: `baby changing, baby change, nappy changing, diaper changing, parents' room, parenting room`,
    words: `nappy, diaper, change nappy, change diaper, changing table`,
    otherwise: `baby feeding, toilets`,
  },
  {
    names: `baby feeding, breastfeeding, infant feeding, lactation, feeding room, nursing room, parents' room`,
    words: `breastfeed, feed baby, breast pump`,
  },
  {
    names: `food, food and drink, refreshments, catering`,
    words: `eat, eating, hungry, starving, drink, thirsty, snack, sandwich, bite to eat, café, coffee, lunch`,
  },
  {
    names: `café, coffee shop, coffee, coffee bar, tea room, tea bar, espresso bar`,
    words: `tea, cup of tea, cup of coffee, cuppa, latte, cappuccino, flat white, cake, hot drink, Costa, Starbucks`,
    otherwise: `restaurant, food`,
  },
  {
    names: `restaurant, canteen, cafeteria, food court, dining room, dining, bistro, diner, eatery`,
    words: `lunch, breakfast, dinner, supper, meal, hot food, hot meal, food, eat, hungry`,
    otherwise: `café, food`,
  },
  { names: `vending machines, vending, snack machine, drinks machine`, otherwise: `food` },
  { names: `drinking water, water fountain, drinking fountain, water cooler, bubbler`, words: `water` },
  {
    names: `shop, convenience store, retail`,
    words: `store, kiosk, toiletries, toothbrush, toothpaste, sweets, candy, lollies, chocolate, groceries, shopping`,
    otherwise: `gift shop, newsagent, florist`,
  },
  {
    names: `gift shop, gift store, gifts`,
    words: `present, get well card, greeting card, balloons`,
    otherwise: `shop`,
  },
  { names: `newsagent, newsstand`, words: `newspaper, paper, magazine, stamps`, otherwise: `shop, gift shop` },
  { names: `florist, flower shop, flowers`, words: `bouquet`, otherwise: `gift shop, shop` },
  {
    names: `cash machine, ATM, cashpoint, cash dispenser`,
    words: `cash, money, withdraw, hole in the wall, bank machine`,
  },
  {
    names: `car park, parking, parking lot, parking garage, car parking, garage, multi-storey, multi-storey car park,
      parking deck, parking structure, MSCP`,
    words: `park, parked, car, valet`,
  },
  {
    names: `accessible parking, disabled parking, blue badge, blue badge parking, handicap parking, handicapped parking,
      disability parking, disabled car park, accessible car park, blue badge car park`,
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
    names: `chapel, prayer room, multi-faith, multi-faith room, chaplaincy, spiritual care, pastoral care, faith centre,
      sanctuary, interfaith, meditation room, reflection room, sacred space, prayer`,
    words: `pray, praying, church, mosque, synagogue, temple, chaplain, priest, imam, rabbi, vicar, worship,
      quiet room, mass, communion, religion, religious, Muslim, Christian, Jewish, Hindu, Sikh, wudu`,
  },
  {
    names: `wheelchairs, wheelchair hire, wheelchair loan, shopmobility`,
    words: `mobility scooter, buggy, porter`,
    otherwise: `information desk`,
  },
];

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
      main reception, information point, concierge, guest services`,
    words: `help, lost, check in, sign in, visiting hours, visiting times`,
    otherwise: `reception`,
  },
  { names: `reception, receptionist, reception desk`, otherwise: `information desk` },
  {
    names: `admissions, admitting, registration, patient registration, patient access, admissions lounge`,
    words: `register, being admitted`,
  },
  {
    names: `discharge lounge, departure lounge, transit lounge, discharge`,
    words: `going home, discharged, go home`,
  },
  {
    names: `patient advice and liaison, PALS, patient relations, patient experience, patient advocate, patient liaison,
      patient advocacy, consumer liaison, patient advice, complaints`,
    words: `complain, feedback, compliment, concern, advocate, unhappy`,
  },
  {
    names: `appointments line, appointments office, booking office, bookings, scheduling`,
    words: `appointments, cancel, rebook, reschedule, change appointment, cancel appointment, book appointment`,
  },
  { names: `switchboard, operator, main number, main line` },
  {
    names: `cashier, cash office, cashier's office, billing, patient accounts, general office,
      patient financial services`,
    words: `pay, fees,
      bill, pay bill, payment, invoice, insurance, travel costs, travel expenses, expenses, refund, reimbursement`,
  },
  {
    names: `medical records, health records, health information, release of information`,
    words: `records, notes, subject access`,
  },
  {
    names: `lost property, lost and found`,
    words: `lost phone, lost wallet, lost keys, lost bag, lost purse, lost glasses, lost coat, left behind`,
    otherwise: `security, information desk`,
  },
  { names: `security, security office, public safety`, words: `guard, stolen, theft, ID badge` },
  {
    names: `bereavement, bereavement office, bereavement support, decedent affairs`,
    words: `death, death certificate, died, passed away, grief, bereaved, funeral, register a death`,
  },
  { names: `mortuary, morgue, chapel of rest`, words: `post mortem, autopsy, coroner`, otherwise: `bereavement` },
  {
    names: `interpreters, interpreting, translation, translator, language services`,
    words: `sign language, BSL, ASL, Auslan, translate`,
  },
  { names: `social work, social worker, social services, social care, case management` },
  { names: `carers, carer support, caregiver support, caregiver` },
  { names: `learning disability, intellectual disability`, words: `autism` },
  { names: `Aboriginal health, Aboriginal liaison, Indigenous health, First Nations, Torres Strait Islander` },
  { names: `patient transport, hospital transport, PTS, non-emergency transport`, words: `ride home, lift home` },
  { names: `volunteers, voluntary services, volunteering, League of Friends, auxiliary` },
  { names: `charity, fundraising, charity office`, words: `donate, donation` },
  { names: `occupational health, occ health, employee health, staff health` },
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
    names: `accommodation, lodging, guest house, Ronald McDonald House, patient hotel`,
    words: `hotel, stay overnight, overnight stay`,
  },
  { names: `waiting room, waiting area, relatives' room, family room, family lounge` },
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
  { names: `petrol station, gas station, filling station` },
  { names: `police, police station` },
  { names: `fire station` },
  { names: `swimming pool` },
  { names: `cinema, movie theatre` },
  { names: `veterinary, vet, veterinarian, vet surgery, veterinary surgery, animal hospital, pet shop, pet store` },
];

// ---------------------------------------------------------------------------------------------------------------------
// Small words
// ---------------------------------------------------------------------------------------------------------------------

/** Each word on the right is read as the one on the left. */
export const SAME_WORDS = {
  department: `dept, dpt`,
  centre: `ctr`,
  building: `bldg, bld, gebäude`,
  floor: `level, lvl, flr`,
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
  counselling: `counseling`,
  counsellor: `counselor`,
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
  station`;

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

/** These narrow a search, but are too broad to be its answer when the rest was not found: "nephrology ward". */
export const BROAD_WORDS = `
  ward, outpatients, inpatients, room, office, desk, reception, entrance, door, lift, stairs, wing, block, house, zone,
  surgery, surgical, surgeon, medicine, medical, therapy, care, health, information, help, lost, appointment, booking,
  north, south, east, west, car, water, pain, store, paper, broken, hand`;

/** The words of a sentence or a letter that say nothing of where to go. */
export const FILLER_WORDS = `
  a, about, after, afternoon, again, all, also, am, any, anyone, anything, anywhere, appointment, are, around, arrive,
  arrived, as, ask, asked, at, attend, available, be, because, been, before, being, best, book, booked, borrow, bring,
  brother, but, buy, by, call, called, came, can, cannot, can't, catch, check, checked, checkup, close, closest,
  collect, collecting, come, coming, condition, consultant, consultation, contact, could, dad, date, dear, did,
  directions, disease, do, doctor, does, doing, done, don't, down, dr, due, evening, exam, father, find, finding,
  follow, friend, from, get, getting, give, go, goes, going, gone, got, grab, grandad, grandma, grandpa, grandmother,
  grandfather, had, has, have, having, he, hello, help, here, hi, him, hours, how, hurt, hurts, husband, i, i'd, if,
  i'm, in, inside, into, is, issue, it, i've, just, know, late, leave, letter, like, locate, located, location, look,
  looked, looking, make, me, meet, might, miss, mom, morning, mother, mr, mrs, much, mum, must, nan, near, nearby,
  nearest, need, needed, next, NHS, no, not, now, nurse, off, on, open, opening, or, out, over, partner, pay, person,
  phone, pick, picking, place, please, pls, problem, put, quick, quickest, quickly, reach, really, referral, referred,
  relative, removal, removed, report, said, say, see, seeing, seen, send, sent, she, should, show, sister, so,
  somebody, someone, something, somewhere, soon, sore, speak, specialist, still, supposed, take, taken, taking, talk,
  telephone, tell, test, tested, thank, that, them, then, there, they, thing, think, this, time, to, today, told,
  tomorrow, tonight, too, treatment, trust, trying, up, urgently, us, use, very, via, visit, visiting, wait, want,
  wanted, was, way, we, were, what, when, where, whereabouts, which, who, why, wife, will, with, would, you, actually,
  already, always, away, bad, bit, cheap, different, enough, feel, feeling, free, kind, last, let, maybe, more, new,
  only, other, quite, right, same, scheduled, sort, sorry, stay, staying, sure, trouble, try, until, waiting, week,
  well, yesterday`;

/** What follows one of these is a landmark, and not where to go: "toilets near cardiology". */
export const NEAR_WORDS = `near, next, close, beside, opposite, outside, from, after, before, while`;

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
  prostrate, rental, salon, sauna, scam, ski, skiing, snake, spa, spice, stadium, steak, stripe, sushi, tattoo, yoga,
  zoo, launderette, laundrette, laundromat`;
