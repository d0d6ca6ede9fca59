import { decode, encode } from "@googlemaps/polyline-codec";
import type { LonLat } from "../geo/types";
import type { Ground } from "./leg";
import {
  buildNetwork,
  type Landmark,
  type Network,
  type NetworkParts,
  type Path,
  type ScenicLeg,
} from "./network";

const DECIMALS = 6;

/** Lines are stored as encoded polylines, at a quarter of their size as numbers. */
export const encodeLine = (line: LonLat[]): string =>
  encode(
    line.map(([lon, lat]) => [lat, lon]),
    DECIMALS,
  );

export const decodeLine = (text: string): LonLat[] =>
  decode(text, DECIMALS).map((position) => [position[1], position[0]]);

type StoredPath = [street: string | null, ground: Ground, line: string, junctions: number[]];

/** The contents of the catalogue's network.json. */
export interface NetworkFile {
  paths: StoredPath[];
  stops: Record<string, LonLat>;
  rivers: string[];
  landmarks: Landmark[];
  scenicLegs: (Omit<ScenicLeg, "paths"> & { paths: StoredPath[] })[];
}

const writePaths = (paths: Path[]): StoredPath[] =>
  paths.map(({ street, ground, line, junctions }) => [street, ground, encodeLine(line), junctions]);

const readPaths = (paths: StoredPath[]): Path[] =>
  paths.map(([street, ground, line, junctions]) => ({
    street,
    ground,
    line: decodeLine(line),
    junctions,
  }));

export const writeNetwork = (parts: Required<NetworkParts>): NetworkFile => ({
  ...parts,
  paths: writePaths(parts.paths),
  rivers: parts.rivers.map(encodeLine),
  scenicLegs: parts.scenicLegs.map((leg) => ({ ...leg, paths: writePaths(leg.paths) })),
});

export const readNetwork = (file: NetworkFile): Network =>
  buildNetwork({
    stops: file.stops,
    landmarks: file.landmarks,
    paths: readPaths(file.paths),
    rivers: file.rivers.map(decodeLine),
    scenicLegs: file.scenicLegs.map((leg) => ({ ...leg, paths: readPaths(leg.paths) })),
  });
