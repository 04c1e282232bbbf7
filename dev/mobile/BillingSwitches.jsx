import RadioRow from "@quadrille/mobile/app/components/RadioRow";
import Section from "@quadrille/mobile/app/components/Section";
import { useStore } from "zustand";

const SWITCH_GROUPS = [
  {
    name: "subscription",
    title: "Store account",
    options: [
      { value: "none", label: "Not subscribed", description: "Also after an expiry or a refund" },
      { value: "active", label: "Subscribed here", description: "Also approves a pending payment" },
      { value: "restorable", label: "Subscribed before a reinstall", description: "Needs Restore" },
    ],
  },
  {
    name: "behavior",
    title: "Store behaviour",
    options: [
      { value: "completed", label: "Purchase succeeds" },
      { value: "cancelled", label: "Purchase is cancelled" },
      { value: "failed", label: "Purchase fails" },
      { value: "pending", label: "Purchase stays pending" },
      { value: "unreachable", label: "Store is unreachable" },
    ],
  },
];

/** The dev panel's controls for the fake Billing. */
export default function BillingSwitches({ billing }) {
  const switches = useStore(billing.switches);
  return SWITCH_GROUPS.map(({ name, title, options }) => (
    <Section key={name} title={title}>
      {options.map(({ value, ...rowProps }) => (
        <RadioRow
          key={value}
          {...rowProps}
          isSelected={switches[name] === value}
          onSelect={() => billing.switches.setState({ [name]: value })}
        />
      ))}
    </Section>
  ));
}
