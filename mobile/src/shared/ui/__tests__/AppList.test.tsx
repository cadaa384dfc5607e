import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { AppList } from "../layout/AppList";

const buildList = names => <AppList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test("a layout event of a row that has been removed is ignored", () => {
  jest.useFakeTimers();
  render(buildList(["Apple", "Bread", "Cheese"]));
  const handleLayout = findLayoutHandler(screen.getByText("Cheese"));

  screen.rerender(buildList(["Apple"]));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
