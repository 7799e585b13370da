import { CATEGORIES } from "../../../../core/content/categories.js";
import { Section } from "../../common/Card.js";
import { ChipChoice } from "../../common/Chip.js";
import { Field } from "../../common/Field.js";

// "Building" is left out, since the next field has that name.
const CATEGORY_OPTIONS = Object.entries(CATEGORIES)
  .filter(([value]) => value !== "building")
  .map(([value, label]) => ({ value, label, category: value }));

/** Far past what may be sent, so that a long paste gets its error and is not cut, yet a draft always fits in storage. */
const MOST_TYPED = { line: 500, details: 10000 };

/** The form's fields. Each text box is put in `boxes` by name, so that the first wrong one can be given the focus. */
export function SuggestionFields({ form: { suggestion, problems, edit }, boxes }) {
  const bound = name => ({
    ref: box => void (boxes[name] = box),
    value: suggestion[name] ?? "",
    error: problems[name],
    maxLength: MOST_TYPED.line,
    onChangeText: text => edit({ [name]: text }),
  });
  const isChange = suggestion.type === "change";
  const name = <Field label="Proposed name" {...bound("proposedName")} />;

  return (
    <>
      {!isChange && name}
      <Field
        label="Details"
        hint={isChange ? "What is wrong, and what should it say?" : "What is it, and how do people find it?"}
        multiline
        scrollEnabled={false}
        {...bound("details")}
        maxLength={MOST_TYPED.details}
      />
      <Section title={isChange ? "If any of these should change" : "If you know them"}>
        {isChange && name}
        <ChipChoice
          label="Category"
          options={CATEGORY_OPTIONS}
          value={suggestion.category}
          onChoose={category => edit({ category: category === suggestion.category ? "" : category })}
        />
        <Field label="Building" {...bound("building")} />
        <Field label="Floor" {...bound("floor")} />
      </Section>
      <Field
        label="Reply email (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        {...bound("replyEmail")}
        onChangeText={text => edit({ replyEmail: text.trim() || null })}
      />
    </>
  );
}
