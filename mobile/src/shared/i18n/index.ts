export { describeRequestError } from "./describeRequestError";
export { createFormatter, joinDetails, joinWithUnit, type FormatOptions, type Formatter } from "./formatter";
export { FormatterContext, useFormatter } from "./formatterContext";
export { i18n } from "./i18n";
