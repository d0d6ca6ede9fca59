import { badges } from "@/catalogue/badges";
import { catalogVersion } from "@/catalogue/version";
import { open, screen } from "../support/app";
import { seedRecords, storedRecords } from "../support/records";

test('badges for "all of them" stay earned when an update adds statues and walks', async () => {
  const earned = badges.filter(({ id }) => id.startsWith("all-"));
  const earnedAt = "2026-08-15T12:00:00.000Z";
  seedRecords({
    badges: earned.map(({ id }) => ({ badgeId: id, earnedAt })),
    settings: { catalogVersion: 1 },
  });
  await open("/badges");

  const stored = await storedRecords();
  expect(stored.settings.catalogVersion).toBe(catalogVersion);
  expect(earned).toHaveLength(5);
  for (const { id, title } of earned) {
    expect(stored.badges[id]).toMatchObject({ earnedAt });
    expect(screen.getByLabelText(new RegExp(`^${title}. Earned 1. Aug 2026`))).toBeVisible();
  }
});
