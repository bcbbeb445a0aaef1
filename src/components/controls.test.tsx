import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from './button';
import { ProgressBar } from './progress-bar';
import { SearchField } from './search-field';
import { SegmentedControl } from './segmented-control';
import { TextField } from './text-field';
import { colors } from './theme';
import { ToggleSwitch } from './toggle-switch';

jest.useFakeTimers();

test('a disabled Button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" disabled onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});

describe('ToggleSwitch', () => {
  test.each([
    [false, true],
    ['mixed', true],
    [true, false],
  ] as const)('a press at %s reports %s', async (value, expectedValue) => {
    const onChange = jest.fn();
    render(<ToggleSwitch label="Relays" value={value} onChange={onChange} />);

    await userEvent.press(screen.getByLabelText('Relays'));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test('exposes the mixed state to screen readers', () => {
    render(<ToggleSwitch label="Relays" value="mixed" onChange={jest.fn()} />);

    expect(screen.getByRole('checkbox', { name: 'Relays' })).toBePartiallyChecked();
  });
});

test('SegmentedControl reports the pressed segment', async () => {
  const onChange = jest.fn();
  const segments = [
    { value: 'scene', label: '3D' },
    { value: 'diagram', label: 'Diagram' },
  ];
  render(<SegmentedControl label="View" segments={segments} value="scene" onChange={onChange} />);

  await userEvent.press(screen.getByRole('tab', { selected: false }));

  expect(onChange).toHaveBeenCalledWith('diagram');
});

test('SearchField clears its value', async () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search terms" value="recloser" onChangeText={onChangeText} />);

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

describe('TextField', () => {
  test('accepts input past the limit', async () => {
    const onChangeText = jest.fn();
    render(<TextField label="Name" value="abc" counter={{ count: 3, limit: 3 }} onChangeText={onChangeText} />);

    await userEvent.type(screen.getByLabelText('Name'), 'd');

    expect(onChangeText).toHaveBeenCalledWith('abcd');
  });

  test('marks a count above the limit', () => {
    render(<TextField label="Name" value="abcd" counter={{ count: 4, limit: 3 }} />);

    expect(screen.getByText('4 / 3')).toHaveStyle({ color: colors.danger });
  });

  test('shows and announces its error', () => {
    render(<TextField label="Name" value="" error="Enter a name." />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
  });
});

test('ProgressBar exposes its value to screen readers', () => {
  render(<ProgressBar label="Quiz progress" value={12} max={28} />);

  expect(screen.getByRole('progressbar', { name: 'Quiz progress' })).toHaveAccessibilityValue({ now: 12, max: 28 });
});
