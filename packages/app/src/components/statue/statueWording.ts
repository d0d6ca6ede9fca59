import type { Statue } from "@statue-hunt/core/catalogue/types";
import { formatDistance } from "@statue-hunt/core/geo/wording";

export const approximateHint = ({ accuracyMetres }: Statue): string =>
  `Approximate pin: search within ${formatDistance(accuracyMetres)}`;
