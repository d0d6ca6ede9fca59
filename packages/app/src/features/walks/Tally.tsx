import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { Grow } from "@/components/ui/Row";

/** One large figure over its name. Several share a Row equally. */
export function Tally({ value, name }: { value: string; name: string }) {
  return (
    <Grow accessible>
      <Text variant="heading" style={styles.centred}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.centred}>
        {name}
      </Text>
    </Grow>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: "center" } });
