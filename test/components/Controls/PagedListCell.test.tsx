import {render, screen} from '@testing-library/react-native';
import PagedListCell from '../../../components/Controls/PagedListCell';

function renderCell() {
  const onLayout = jest.fn();
  render(<PagedListCell testID="cell" onLayout={onLayout} />);
  return {onLayout, emitLayout: screen.getByTestId('cell').props.onLayout};
}

test("a mounted cell's layout reaches the list", () => {
  const {onLayout, emitLayout} = renderCell();

  emitLayout({});

  expect(onLayout).toHaveBeenCalledTimes(1);
});

test("a removed cell's late layout is dropped", () => {
  const {onLayout, emitLayout} = renderCell();
  screen.unmount();

  emitLayout({});

  expect(onLayout).not.toHaveBeenCalled();
});
