import { StyleSheet } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Grow } from "@/components/ui/Row";

/** One large figure over its name. Several share a Row equally. */
export function Tally({ value, name }: { value: string; name: string }) {
  return (
    <Grow accessible>
      <Copy kind="heading" style={styles.centred}>
        {value}
      </Copy>
      <Copy kind="caption" colour="inkQuiet" style={styles.centred}>
        {name}
      </Copy>
    </Grow>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: "center" } });
