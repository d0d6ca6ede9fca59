import type { Region, Statue } from "@statue-hunt/core/catalogue/types";
import { countOf, formatBytes } from "@statue-hunt/core/wording";
import { regionHolds, withoutStreets } from "@statue-hunt/map/packs/coverage";
import { percentOf } from "@statue-hunt/map/packs/downloadState";
import { districtById, statues } from "@/catalogue/statues";
import { useDownloadStatus } from "@/components/downloads/useDownloadStatus";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Grow, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { dialogs } from "@/services/dialogs";
import { removePack, useCanDownload } from "@/stores/packs";
import { showToast } from "@/stores/toasts";
import { useTextScale } from "@/theme/typography";

/** The buttons move to their own line before the name is squeezed below this. */
const NARROWEST_NAME = 100;
const MOST_NAMED = 8;

/** "3 statues", and the towns too where the region's name does not say. */
function contentsOf(region: Region): string {
  const held = statues.filter((statue) => regionHolds(region, statue));
  const towns = new Set(held.map(({ districtId }) => districtById.get(districtId)?.town));
  const count = countOf(held.length, "statue");
  return towns.has(region.name) ? count : `${count} in ${[...towns].join(", ")}`;
}

function titlesOf(listed: Statue[]): string {
  const named = listed.slice(0, MOST_NAMED).map(({ title }) => title);
  const more = listed.length - named.length;
  return named.join(", ") + (more > 0 ? ` and ${more} more` : "");
}

async function askToRemove(region: Region) {
  const agreed = await dialogs.confirm({
    title: `Remove the ${region.name} map?`,
    message: "Its streets will need a connection again. Your finds and photos stay.",
    yes: "Remove",
    destructive: true,
  });
  if (agreed)
    await removePack(region).catch(() => showToast("Couldn't remove the map. Try again."));
}

export function RegionCard({ region }: { region: Region }) {
  const { download, disabled, act, ...status } = useDownloadStatus(region);
  const { phase, pack } = download;
  const canDownload = useCanDownload();
  const minWidth = NARROWEST_NAME * useTextScale();
  const leftOut = phase === "done" ? withoutStreets(statues, region, pack) : [];
  const partly = {
    action: "Retry",
    color: "warningText",
    text: `Partly downloaded · ${formatBytes(pack.bytes)}`,
  } as const;
  const { action, color, text } = leftOut.length > 0 ? partly : status;
  const underWay = phase === "running" || (!!status.action && pack.share > 0);

  return (
    <Card>
      <Row wrap gap="xs">
        <Grow style={{ minWidth }}>
          <Text variant="strong">{region.name}</Text>
          <Text variant="caption" color="textSecondary">
            {contentsOf(region)}
          </Text>
          <Text variant="caption" color={color} role={phase === "failed" ? "alert" : undefined}>
            {text}
          </Text>
        </Grow>
        {action && canDownload && (
          <Button
            title={action}
            label={`${action} ${region.name} map`}
            disabled={disabled}
            onPress={act}
          />
        )}
        {phase !== "absent" && phase !== "removing" && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${region.name} map`}
            onPress={() => askToRemove(region)}
          />
        )}
      </Row>
      {underWay && <ProgressBar share={percentOf(download) / 100} label={`${region.name} map`} />}
      {leftOut.length > 0 && (
        <Notice
          tone="warning"
          title={`This map has no streets around ${countOf(leftOut.length, "statue")}`}
          text={titlesOf(leftOut)}
        />
      )}
    </Card>
  );
}
