import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import { TextInput, ThemeProvider } from 'react-native-paper';
import FormField from '../../../src/components/common/FormField';
import { THEMES } from '../../../src/config/theme';
import { i18n } from '../buildFormatter';

function NameForm() {
  const { control } = useForm({ defaultValues: { name: 'Garage' } });
  return <FormField control={control} name="name" label="Name" />;
}

function renderField(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={THEMES.light}>
        <NameForm />
      </ThemeProvider>
    </I18nextProvider>,
  );
}

const getFloatingLabel = () => screen.UNSAFE_getByType(TextInput).props.label;

beforeEach(() => jest.useFakeTimers());

test('the label floats at the default font scale', () => {
  renderField(1);

  expect(getFloatingLabel()).toBe('Name');
});

test('the label is a text of its own at a font scale of 2', () => {
  renderField(2);

  expect(getFloatingLabel()).toBeUndefined();
  expect(
    screen.getByText('Name', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('the input keeps its accessible name at a font scale of 2', () => {
  renderField(2);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garage');
});
