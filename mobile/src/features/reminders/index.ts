export { startReminders } from "./model/startReminders";
