import { FlashList } from '@shopify/flash-list';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';

test("a removed row's late layout event does not crash its list", () => {
  const onLayoutAt = [];
  function Cell({ index, ...props }) {
    onLayoutAt[index] = props.onLayout;
    return <View {...props} />;
  }
  const listOf = data => (
    <FlashList data={data} renderItem={() => <View />} CellRendererComponent={Cell} />
  );

  render(listOf(['kept', 'deleted'])).rerender(listOf(['kept']));
  expect(() =>
    onLayoutAt[1]({ nativeEvent: { layout: { width: 320, height: 80 } } }),
  ).not.toThrow();
});
