import {fireEvent, screen} from '@testing-library/react-native';
import NumberStepper from '../../../components/Controls/NumberStepper';
import {renderScreen} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';

test.each([
  ['Increase target', '4', '5'],
  ['Increase target', '', '1'],
  ['Decrease target', '99', '10'],
])('%s changes %j to %j', async (buttonName, value, expectedValue) => {
  const onChange = jest.fn();
  renderScreen(
    <NumberStepper
      label="Target"
      description="1 to 10 drawings"
      value={value}
      minimum={1}
      maximum={10}
      onChange={onChange}
    />,
    await createTestServices(),
  );

  fireEvent.press(screen.getByRole('button', {name: buttonName}));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
