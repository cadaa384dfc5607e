export { createVolumeSchema } from "./model/volumeSchema";
export {
  deleteWaterEntry,
  getWaterTotalMl,
  listWaterEntries,
  logWater,
  restoreWaterEntry,
  WATER_PRESETS_ML,
} from "./model/waterEntries";
export { calculateWaterProgress } from "./model/waterProgress";
