export { WaterCard } from "./ui/WaterCard";
