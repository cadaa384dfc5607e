import { useState } from "react";
import { useFormatter } from "@/shared/i18n";
import { changeFieldText, endFieldEdit, getFieldText, ORIGINAL_SCALE, type ScaleField } from "./cookingScale";

export interface ScaleFieldBinding {
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

interface CookingScaleModel {
  factor: number;
  hasError: boolean;
  bindField(field: ScaleField): ScaleFieldBinding;
  resetScale(): void;
}

export function useCookingScale(): CookingScaleModel {
  const formatter = useFormatter();
  const [scale, setScale] = useState(ORIGINAL_SCALE);
  return {
    factor: scale.factor,
    hasError: scale.edit?.error !== undefined,
    bindField: field => ({
      text: getFieldText(scale, field, formatter),
      error: scale.edit?.fieldId === field.id ? scale.edit.error : undefined,
      onChangeText: text => setScale(currentScale => changeFieldText(currentScale, field, text, formatter)),
      onBlur: () => setScale(currentScale => endFieldEdit(currentScale, field)),
    }),
    resetScale: () => setScale(ORIGINAL_SCALE),
  };
}
