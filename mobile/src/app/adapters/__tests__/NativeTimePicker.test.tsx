import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { FormatterContext } from "@/shared/i18n";
import { createTestFormatter } from "@dev/fakes/testFormatter";
import { NativeTimePicker } from "../NativeTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the picker at 18:30 and returns the props that the library received. */
function openPicker(platform, onChange?) {
  jest.replaceProperty(Platform, "OS", platform);
  render(
    <FormatterContext value={createTestFormatter()}>
      <NativeTimePicker label="Time" value="18:30" onChange={onChange} />
    </FormatterContext>,
  );
  if (platform === "ios") {
    return jest.mocked(DateTimePicker).mock.lastCall[0];
  }
  fireEvent.press(screen.getByRole("button", { name: "Time, 6:30 PM" }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

describe.each(["ios", "android"])("on %s", platform => {
  test("the picker shows the time independently of the phone's zone", () => {
    expect(openPicker(platform)).toMatchObject({ timeZoneName: "UTC", value: new Date("2000-01-01T18:30:00Z") });
  });

  test("the picked date becomes a time of day", () => {
    const onChange = jest.fn();

    openPicker(platform, onChange).onValueChange({}, new Date("2000-01-01T07:05:00Z"));

    expect(onChange).toHaveBeenCalledWith("07:05");
  });
});
