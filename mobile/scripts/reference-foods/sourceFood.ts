import { readFileSync } from "node:fs";
import Papa from "papaparse";
import type { Portion } from "@/shared/api";
import type { Nutrients } from "@/shared/lib/nutrients";

/** A food as one of the USDA sources states it. */
export interface SourceFood {
  /** Diaries store this code, so it depends on the source's row alone. */
  refCode: string;
  /** How `commonFoods.csv` refers to the food: its Standard Reference number or its survey description. */
  key: string;
  description: string;
  /** True for a manufacturer's product, baby food or a regional specialty. */
  isSpecialty: boolean;
  per100G: Nutrients;
  portions: Portion[];
}

export function readDelimitedFile<Row>(filePath: string, encoding: BufferEncoding, config: Papa.ParseConfig): Row[] {
  const { data, errors } = Papa.parse<Row>(readFileSync(filePath, encoding), { ...config, skipEmptyLines: true });
  const [error] = errors;
  if (error) {
    throw new Error(`Cannot parse ${filePath}, row ${error.row}: ${error.message}`);
  }
  return data;
}
