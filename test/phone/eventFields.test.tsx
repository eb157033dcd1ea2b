import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Picker } from '@react-native-picker/picker';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';

import EventFields from '@/components/events/form/EventFields';
import FieldFrame from '@/components/FieldFrame';
import Tile from '@/components/Tile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import en from '@/locales/en';
import { getNewEventValues } from '@/utils/eventForm';
import { eventInputSchema } from '@contract/eventRequests';

const PICKER_LABELS = ['Starts', 'Ends', 'Class', 'Min age', 'Max age'];
const TILE_COUNT = 7;
const user = { role: 'coach', sports: ['baseball'], classLevel: null };

function TryoutForm() {
  const form = useSchemaForm({
    schema: eventInputSchema,
    initialValues: getNewEventValues('tryout', user),
    onSubmit: jest.fn(),
  });
  return <EventFields form={form} user={user} />;
}

/** React creates a new props object whenever the parent of an element renders. */
function getListProps() {
  const frames = screen
    .UNSAFE_getAllByType(FieldFrame)
    .filter(frame => PICKER_LABELS.includes(frame.props.label));
  return [...frames, ...screen.UNSAFE_getAllByType(Tile)].map(
    element => element.props,
  );
}

beforeEach(async () => {
  await i18next
    .use(initReactI18next)
    .init({ lng: 'en', resources: { en: { translation: en } } });
  // A finite gcTime leaves a timer that keeps Jest running.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  render(
    <QueryClientProvider client={queryClient}>
      <BottomSheetModalProvider>
        <TryoutForm />
      </BottomSheetModalProvider>
    </QueryClientProvider>,
  );
});

test('typing a title re-renders no tile or picker', () => {
  const propsBefore = getListProps();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Hawks');

  expect(screen.getByText('5 / 80')).toBeVisible();
  expect(
    getListProps().filter(props => propsBefore.includes(props)).length,
  ).toBe(PICKER_LABELS.length + TILE_COUNT);
});

test('the platform’s picker sets the class', () => {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Class: Open' }));
  }
  const [classPicker] = screen.UNSAFE_getAllByType(Picker);

  fireEvent(classPicker, 'valueChange', '12U');

  expect(screen.getByText(/^Ages 11–13 · born/)).toBeVisible();
});
