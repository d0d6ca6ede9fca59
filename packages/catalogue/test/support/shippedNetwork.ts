import { readNetwork } from "@statue-hunt/core/routing/networkFile";
import { scenicLeg } from "@statue-hunt/core/routing/route";
import file from "../../data/network.json";

export const network = readNetwork(file);

/** A walk's legs, through its stops in the order given. */
export const legsOf = (walk, ids = walk.stopIds) =>
  ids.slice(1).map((id, index) => scenicLeg(network, walk.id, ids[index], id));
