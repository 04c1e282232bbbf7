import { useEffect } from "react";
import { Keyboard } from "react-native";
import Dialog from "./Dialog";

function getActions({ confirmLabel, cancelLabel = "Cancel", isDestructive }, onClose) {
  if (!confirmLabel) return [{ label: "OK", onPress: () => onClose(true) }];
  return [
    { label: cancelLabel, variant: "secondary", onPress: () => onClose(false) },
    {
      label: confirmLabel,
      variant: isDestructive ? "destructive" : "primary",
      onPress: () => onClose(true),
    },
  ];
}

/** The alert or confirmation of the feedback store. `onClose` receives true if the user confirms. */
export default function MessageDialog({ dialog, onClose }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Dialog
      title={dialog.title}
      message={dialog.message}
      actions={getActions(dialog, onClose)}
      onClose={() => onClose(false)}
    />
  );
}
