import { Notice } from "@/components/ui/Notice";
import { Passage } from "./Passage";
import { ReadingScreen } from "./ReadingScreen";
import { PRIVACY_PROMISE } from "@/catalogue/statements";

export function PrivacyScreen() {
  return (
    <ReadingScreen title="Privacy statement">
      <Notice tone="success" icon="lock-closed-outline" text={PRIVACY_PROMISE} />
      <Passage
        heading="Your location"
        body="Your position is used on this device, only while the app is in front. Search, routes
          and the walks you make are all worked out here. No track is kept. The app remembers where
          you left the map, where a walk that you made starts, how far you have come on a walk, and
          how far from a statue you logged it. An export holds no position, and that distance only
          up to 200 m."
      />
      <Passage
        heading="Camera and photos"
        body="The camera view is not recorded. A photo you add is saved as a fresh copy without its
          location tags."
      />
      <Passage
        heading="What the map provider sees"
        body="The built-in guide map asks nobody for anything. Full street maps, in a version that
          has them, come from Mapbox, whose telemetry is switched off. Mapbox still receives
          **requests for map tiles, styles and fonts**, which show your internet address and the
          area you look at or download. On a phone it also receives **a billing ping** with an
          identifier, the phone's model and its system. If this copy of the app is set to use
          another tile server, that server sees the tile requests instead."
      />
      <Passage
        heading="What you hand to other apps"
        body="Only when you ask. **Open in walking directions** gives the statue's position to a
          maps app or site. **Export my data** gives your finds, notes, photos, list and walks to
          the app or folder that you choose, and exporting a walk gives its route between the stops.
          From there on, their privacy terms apply."
      />
      <Passage
        heading="Lose the phone, lose the finds"
        body="The app keeps your records and photos out of iCloud, Android backup and transfers to a
          new device. So losing the phone, removing the app or clearing a browser's site data loses
          them too. To keep a copy or to move, use **Export my data** and then **Restore from
          export**, both under More."
      />
      <Passage
        heading="Deleting everything"
        body="**Delete all my data** removes your finds, photos, drafts, list, walks, badges and
          settings, along with cached copies and downloaded maps. It cannot reach an export that you
          have saved elsewhere."
      />
    </ReadingScreen>
  );
}
