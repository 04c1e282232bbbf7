import { describeFlag } from "../utils/flagMessages";
import Callout from "./Callout";
import RadioRow from "./RadioRow";
import Section from "./Section";

/** Explains the flags and the formula of a cell, and offers the meanings of an ambiguous one. */
export default function CellNotes({ cell, interpretations, selectedValue, onSelectValue }) {
  function renderFlag(flag) {
    const { title, message } = describeFlag(flag);
    if (!flag.reason.startsWith("ambiguous_")) {
      const icon = flag.computed ? "calculator-outline" : "eye-outline";
      return <Callout key={flag.reason} icon={icon} title={title} message={message} />;
    }
    return (
      <Section key={flag.reason} title={title} footer={message}>
        {interpretations.map(({ text, value }) => (
          <RadioRow
            key={value}
            label={text}
            isSelected={value === selectedValue}
            onSelect={() => onSelectValue(value)}
          />
        ))}
      </Section>
    );
  }

  return (
    <>
      {cell.flags?.map(renderFlag)}
      {cell.formula && (
        <Callout
          icon="calculator-outline"
          title={`This total is ${cell.formula}`}
          message="It follows your corrections. Typing a value here replaces the formula."
        />
      )}
    </>
  );
}
