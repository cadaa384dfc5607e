import { checkFileSize } from "../model/refusal";
import { buildCsv, readContents, readFixture, readText } from "./transferHelpers";

const readRow = row => readContents(buildCsv([row]))[0];
const buildDatedCsv = (...dates) => buildCsv(dates.map(date => ({ date })));

describe("numbers", () => {
  test.each([
    [",", "1,480", "5", 1480],
    [",", "1.480", "5", 1.48],
    [",", "1,480", "5,5", 1.48],
    [";", "1.480", "5,5", 1480],
    [";", "1,480", "5.5", 1480],
    [";", "1,480", "0,125", 1.48],
    [";", "1.480,5", "5", 1480.5],
    [";", "1\u00a0480", "5", 1480],
    [",", "1.516E+02", "5", 151.6],
    [",", "120 kcal", "5 g", 120],
  ])("with delimiter %s, %s beside %s is %d", (delimiter, kcal, protein, expectedKcal) => {
    expect(readContents(buildCsv([{ kcal }, { protein }], delimiter))[0].kcal).toBe(expectedKcal);
  });

  test.each([
    ["no evidence", [{ kcal: "1,480" }]],
    ["conflicting evidence", [{ kcal: "1,480" }, { protein: "5,5" }, { protein: "5.5" }]],
  ])("an ambiguous number with %s is refused by row and value", (_, rows) => {
    expect(() => readText(buildCsv(rows, ";"))).toThrow("Row 2, column Energy (kcal): “1,480” could have decimals");
  });

  test.each([{ kcal: -5 }, { kcal: 45_001 }, { kcal: "1e999" }, { protein: 5001 }])("%j is skipped", row => {
    expect(readText(buildCsv([{}, row])).skippedRows).toEqual(new Map([["outOfRange", [3]]]));
  });

  test.each(["6000 g", "0 g", "0 cup", "a handful"])("the amount %s is left out and the entry is kept", amount => {
    expect(readRow({ amount })).toMatchObject({ kcal: 100, grams: undefined, portion: undefined });
  });
});

describe("dates and times", () => {
  test.each(["2026/3/2", "20260302", "2 Mar 2026", "Monday, March 2, 2026", "2026-03-02 00:00:00", "02.03.26"])(
    "%s is 2 March",
    date => {
      expect(readRow({ date }).date).toBe("2026-03-02");
    },
  );

  test.each([
    ["13/03/2026", "2026-03-02"],
    ["03/13/2026", "2026-02-03"],
  ])("a later %s decides the order of the whole file", (laterDate, expectedDate) => {
    const { entries, dateAmbiguity } = readText(buildDatedCsv("02/03/2026", laterDate));

    expect(entries[0].content.date).toBe(expectedDate);
    expect(dateAmbiguity).toBeUndefined();
  });

  test("a day above 12 overrides Lose It!'s convention", () => {
    expect(readContents(readFixture("loseit.csv").replace("03/03", "13/02"))[0].date).toBe("2026-02-03");
  });

  test("the order stays open when no date decides it", () => {
    expect(readText(buildDatedCsv("03/03/2026", "02/03/2026")).dateAmbiguity).toEqual({
      exampleText: "02/03/2026",
      exampleDates: { dayFirst: "2026-03-02", monthFirst: "2026-02-03" },
      order: undefined,
    });
  });

  test("the chosen order applies to ambiguous dates", () => {
    expect(readContents(buildDatedCsv("02/03/2026"), "monthFirst")[0].date).toBe("2026-02-03");
  });

  test("a row with calories and no date is skipped", () => {
    expect(readText(buildDatedCsv("")).skippedRows).toEqual(new Map([["noDate", [2]]]));
  });

  test.each([
    ["12:05 AM", "00:05"],
    ["12:05\u202fp.m.", "12:05"],
    ["7:45:30 PM", "19:45"],
    ["", "12:30"],
  ])("the time %j of a lunch is %s", (time, expectedTime) => {
    expect(readText(buildCsv([{ time }])).entries[0].time).toBe(expectedTime);
  });
});

describe("names", () => {
  test("a long name is shortened to 80 code points", () => {
    expect(readRow({ name: "🍎".repeat(90) }).nameSnapshot).toBe(`${"🍎".repeat(79)}…`);
  });

  test("line breaks and control characters become spaces", () => {
    expect(readRow({ name: "Pea\r\n\tsoup\0" }).nameSnapshot).toBe("Pea soup");
  });

  test("quoted line breaks survive the chunk boundaries of a long file", () => {
    const contents = readContents(buildCsv(Array(2000).fill({ name: `Pea${"\n".repeat(40)}soup` })));

    expect(contents.map(content => content.nameSnapshot)).toEqual(Array(2000).fill("Pea soup"));
  });
});

describe("refusals", () => {
  test.each([
    ["an empty file", "\ufeff \n", "is empty"],
    ["a workbook", "PK\u0003\u0004\u0014", "ZIP archive"],
    ["another kind of table", "Date,Payee,Balance\n2026-03-02,Shop,5", "No food diary columns"],
    ["a header alone", buildCsv([]), "no entries"],
    [
      "an export without nutrients",
      "Day,Food Name,Amount\n2026-03-02,Soup,1 cup",
      "missing: Energy (kcal), Protein (g)",
    ],
    ["a spreadsheet error", buildCsv([{}, { kcal: "#REF!" }]), "Row 3, column Energy (kcal): “#REF!” isn’t a number"],
    ["an impossible date", buildDatedCsv("2026-02-30"), "Row 2, column Day: “2026-02-30” isn’t a date"],
    ["a date whose year could be first or last", buildDatedCsv("26-03-02"), "“26-03-02” isn’t a date"],
    ["both date orders", buildDatedCsv("13/03/2026", "03/14/2026"), "“03/14/2026” has its day and month"],
    ["an impossible time", buildCsv([{ time: "25:00" }]), "“25:00” isn’t a time"],
    ["a name that was not UTF-8", buildCsv([{ name: "Caf\ufffd" }]), "Save the file as CSV UTF-8"],
    ["an unknown deletion flag", readFixture("loseit.csv").replace("196,0", "196,maybe"), "“maybe” should be 1 or 0"],
    ["a file cut inside a quoted cell", buildCsv(Array(999).fill({})).slice(0, -1), "Row 1000 has a quotation mark"],
    ["a file cut inside a row", `${buildCsv([{}])}\n2026-03-02,,Lunch,Soup,,10`, "Row 3 has more or fewer values"],
    ["an unquoted decimal comma", `${buildCsv([])}\n2026-03-02,,Lunch,Soup,,10,5,1,2,3`, "Row 2 has more or fewer"],
  ])("%s names its cause", (_, text, expectedMessage) => {
    expect(() => readText(text)).toThrow(expectedMessage);
  });

  test("more than 200,000 rows are refused before any value is read", () => {
    expect(() => readText(buildCsv([]) + "\n1".repeat(200_001))).toThrow("more than 200,000 rows");
  });

  test("the size limit is 50 MB", () => {
    expect(() => checkFileSize(50_000_000)).not.toThrow();
    expect(() => checkFileSize(50_000_001)).toThrow("larger than 50");
  });
});
