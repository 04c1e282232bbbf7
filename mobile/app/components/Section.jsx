import { Children } from "react";
import { Text, View } from "react-native";
import styles from "./Section.styles";

/** A titled card with a separator between its children. */
export default function Section({ title, footer, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.separator}>
            {child}
          </View>
        ))}
      </View>
      {footer && <Text style={styles.footer}>{footer}</Text>}
    </View>
  );
}
