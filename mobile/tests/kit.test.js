import '@/locales';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Modal } from 'react-native';
import { QueryState } from '@/components/page/QueryState';
import { Button } from '@/kit/Button';
import { ConfirmHost } from '@/kit/Confirm';
import { DateField } from '@/kit/form/DateField';
import { TextField } from '@/kit/form/TextField';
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

describe('Sheet', () => {
  test('the back key closes an untouched sheet', async () => {
    render(<Page />);
    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
    expect(screen.queryByText('Карточка')).toBeNull();
  });

  test('typed text is discarded only after a yes', async () => {
    render(<Page />);
    await act(async () => fireEvent.changeText(screen.getByLabelText('Название'), 'Плинтус'));
    await press('Закрыть');
    await press('Продолжить ввод');
    expect(screen.getByLabelText('Название')).toHaveDisplayValue('Плинтус');
    await press('Закрыть');
    await press('Не сохранять');
    expect(screen.queryByText('Карточка')).toBeNull();
  });

  test("a menu's action opens another sheet", async () => {
    render(<Page first="menu" />);
    await press('Изменить');
    expect(await screen.findByText('Карточка', {}, { timeout: 20_000 })).toBeOnTheScreen();
    expect(screen.queryByText('Меню')).toBeNull();
  });

  test('a toast outlives the sheet, and its action runs once', async () => {
    const undo = jest.fn();
    render(<Page />);
    act(() => showToast({ text: 'Удалено', action: { label: 'Вернуть', onPress: undo } }));
    expect(screen.getAllByText('Удалено')).toHaveLength(1);
    await press('Закрыть');
    await press('Вернуть');
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Удалено')).toBeNull();
  });
});

describe('DateField', () => {
  test.each([0, 23])('keeps the day that was picked, at %i:30 local time', async (hour) => {
    const onSave = jest.fn();
    render(<Page onSave={onSave} />);
    await press('Срок: вт, 12 янв 2027');
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    expect(picker.props.value.getDate()).toBe(12);
    await act(async () => picker.props.onValueChange({}, new Date(2027, 1, 1, hour, 30)));
    await press('Сохранить');
    expect(onSave).toHaveBeenCalledWith({ title: '', due: '2027-02-01' });
  });

  test('clears to null', async () => {
    const onSave = jest.fn();
    render(<Page onSave={onSave} />);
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

test('import() works under both presets', async () => {
  expect((await import('@/kit/Button')).Button).toBe(Button);
});
