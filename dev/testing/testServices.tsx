import { TextInput } from "react-native";
import { createFakeFileDialog } from "../fakes/fakeFileDialog";
import { createFakeHealthSink } from "../fakes/fakeHealthSink";
import { createFakeReminderScheduler } from "../fakes/fakeReminderScheduler";
import { createSyncServices } from "../fakes/syncServices";

function TextTimePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Returns the fakes of one device. `sharedMessages` collects what the share dialog was given. */
export function createTestServices(server?) {
  const sharedMessages = [];
  const syncServices = createSyncServices(server);
  return {
    ...syncServices,
    sharedMessages,
    shareDialog: { shareMessage: async message => void sharedMessages.push(message) },
    fileDialog: createFakeFileDialog(),
    healthSink: createFakeHealthSink(),
    reminderScheduler: createFakeReminderScheduler(syncServices.clock),
    setNativeColorScheme: () => undefined,
    timePicker: TextTimePicker,
  };
}
