import '@/locales';
import androidCalendar from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Linking, Modal, Platform } from 'react-native';
import { QueryState } from '@/components/page/QueryState';
import { Button } from '@/kit/Button';
import { ConfirmHost } from '@/kit/Confirm';
import { DateField } from '@/kit/form/DateField';
import { TextField } from '@/kit/form/TextField';
import { LinkedText } from '@/kit/LinkedText';
import { MenuSheet } from '@/kit/MenuSheet';
import { Sheet } from '@/kit/Sheet';
import { Text } from '@/kit/Text';
import { showToast, ToastHost } from '@/kit/Toast';

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

function CardSheet({ onClose, onSave }) {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { title: '', due: '2027-01-12' },
  });
  const save = <Button title="Сохранить" onPress={handleSubmit((values) => onSave(values))} />;
  return (
    <Sheet title="Карточка" onClose={onClose} dirty={formState.isDirty} footer={save}>
      <TextField control={control} name="title" label="Название" />
      <DateField control={control} name="due" label="Срок" clearable />
    </Sheet>
  );
}

function Page({ first = 'card', onSave }) {
  const [open, setOpen] = useState(first);
  const close = () => setOpen(null);
  const actions = [{ label: 'Изменить', onPress: () => setOpen('card') }];
  return (
    <>
      {open === 'menu' && <MenuSheet title="Меню" actions={actions} onClose={close} />}
      {open === 'card' && <CardSheet onClose={close} onSave={onSave} />}
      <ToastHost />
      <ConfirmHost />
    </>
  );
}

const openPage = (props) =>
  render(<ExpoRoot context={getMockContext({ index: () => <Page {...props} /> })} location="/" />);

// Fails if there are two windows, of which iOS would close only one.
const pressBackKey = () =>
  act(async () => void screen.UNSAFE_getByType(Modal).props.onRequestClose());

describe('Sheet', () => {
  test('the back key closes an untouched sheet', async () => {
    openPage();
    await pressBackKey();
    expect(screen.queryByText('Карточка')).toBeNull();
  });

  test('typed text is discarded only after a yes', async () => {
    openPage();
    await act(async () => fireEvent.changeText(screen.getByLabelText('Название'), 'Плинтус'));
    await press('Закрыть');
    await press('Продолжить ввод');
    expect(screen.getByLabelText('Название')).toHaveDisplayValue('Плинтус');
    await press('Закрыть');
    await press('Не сохранять');
    expect(screen.queryByText('Карточка')).toBeNull();
  });

  test('its question is drawn in its own window, where the back key answers no', async () => {
    openPage();
    await act(async () => fireEvent.changeText(screen.getByLabelText('Название'), 'Плинтус'));
    await pressBackKey();
    expect(screen.getByText('Закрыть без сохранения?')).toBeOnTheScreen();
    await pressBackKey();
    expect(screen.queryByText('Закрыть без сохранения?')).toBeNull();
    expect(screen.getByLabelText('Название')).toHaveDisplayValue('Плинтус');
  });

  test("a menu's action opens another sheet", async () => {
    openPage({ first: 'menu' });
    await press('Изменить');
    expect(await screen.findByText('Карточка', {}, { timeout: 20_000 })).toBeOnTheScreen();
    expect(screen.queryByText('Меню')).toBeNull();
  });

  test('a toast outlives the sheet, and its action runs once', async () => {
    const undo = jest.fn();
    openPage();
    act(() => showToast({ text: 'Удалено', action: { label: 'Вернуть', onPress: undo } }));
    expect(screen.getAllByText('Удалено')).toHaveLength(1);
    await press('Закрыть');
    await press('Вернуть');
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Удалено')).toBeNull();
  });
});

describe('DateField', () => {
  /** Answers as the system's calendar does, and resolves to the date that it opened on. */
  async function pickInCalendar(date) {
    const answer = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
    androidCalendar.open.mockReset().mockResolvedValue({ action: 'dateSetAction', ...answer });
    await press('Срок: вт, 12 янв 2027');
    if (Platform.OS === 'android') {
      expect(androidCalendar.open).toHaveBeenCalledTimes(1);
      return new Date(androidCalendar.open.mock.lastCall[0].value);
    }
    const { props } = screen.UNSAFE_getByType('RNDateTimePicker');
    await act(async () => props.onChange({ nativeEvent: answer }));
    return new Date(props.date);
  }

  test.each([0, 23])('keeps the day that was picked, at %i:30 local time', async (hour) => {
    const onSave = jest.fn();
    openPage({ onSave });
    expect((await pickInCalendar(new Date(2027, 1, 1, hour, 30))).getDate()).toBe(12);
    await press('Сохранить');
    expect(onSave).toHaveBeenCalledWith({ title: '', due: '2027-02-01' });
  });

  test('clears to null', async () => {
    const onSave = jest.fn();
    openPage({ onSave });
    await press('Убрать дату');
    await press('Сохранить');
    expect(onSave).toHaveBeenCalledWith({ title: '', due: null });
  });
});

describe('QueryState', () => {
  const error = new Error('Сервер не отвечает');
  const show = (query) =>
    render(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);

  test('data wins over a failed refetch', () => {
    show({ data: 'Смета', error });
    expect(screen.getByText('Смета')).toBeOnTheScreen();
  });

  test('an error says why and can be retried', async () => {
    const refetch = jest.fn();
    show({ error, refetch });
    expect(screen.getByText(error.message)).toBeOnTheScreen();
    await press('Повторить');
    expect(refetch).toHaveBeenCalled();
  });

  test('offline with nothing cached says so', () => {
    show({ fetchStatus: 'paused' });
    expect(screen.getByText('Недоступно без сети')).toBeOnTheScreen();
  });
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button title="Сохранить" busy onPress={onPress} />);
  await press('Сохранить');
  expect(onPress).not.toHaveBeenCalled();
});

test('the second half of a double tap presses nothing, not even another button', () => {
  const pressed = [];
  render(
    <>
      {['Завершить', 'Вернуть'].map((title) => (
        <Button key={title} title={title} onPress={() => pressed.push(title)} />
      ))}
    </>,
  );
  const tap = (name, timestamp, pageX) =>
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { timestamp, pageX, pageY: 700 },
    });
  tap('Завершить', 1000, 300);
  tap('Вернуть', 1200, 305);
  expect(pressed).toEqual(['Завершить']);
  tap('Вернуть', 1500, 305);
  tap('Завершить', 1600, 100);
  expect(pressed).toEqual(['Завершить', 'Вернуть', 'Завершить']);
});

test('only http and https addresses become links, without the punctuation around them', async () => {
  const links = ['https://shop.example/плитка?id=7', 'HTTP://пример.рф/a_(b)'];
  const text = `Вот «${links[0]}», или (${links[1]}).\nНе turnkey://x, file:///a, javascript:go() и план.рф`;
  render(<LinkedText>{text}</LinkedText>);
  const found = await screen.findAllByRole('link', {}, { timeout: 20_000 });
  expect(found.map(({ props }) => props.children)).toEqual(links);
  expect(screen.getByText(text)).toBeOnTheScreen();
  await userEvent.press(found[0]);
  expect(Linking.openURL).toHaveBeenCalledWith(links[0]);
});

test('import() works under both presets', async () => {
  expect((await import('@/kit/Button')).Button).toBe(Button);
});
