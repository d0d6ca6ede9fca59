import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";

interface ProgressCardProps {
  have: number;
  of: number;
  /** "statues found". */
  what: string;
  /** Smaller figures, under the meter. */
  children?: ReactNode;
}

/** The score at the top of My Finds and Badges. */
export function ProgressCard({ have, of, what, children }: ProgressCardProps) {
  return (
    <Card>
      <Row wrap style={styles.score}>
        <Text variant="title">{`${have}/${of}`}</Text>
        <Text color="textSecondary">{what}</Text>
      </Row>
      <ProgressBar share={have / of} label={`Share of ${what}`} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ score: { alignItems: "baseline" } });
