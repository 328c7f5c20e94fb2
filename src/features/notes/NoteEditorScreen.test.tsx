import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter, Dimensions } from 'react-native';

import type { Database } from '@/data/database';
import { selectNoteBodies, upsertNote, upsertNoteDraft, type NoteBodies } from '@/data/notes';
import { renderRoute } from '@dev/testing/renderRoute';

const VERSE_ID = '94:6';

/** Opens the editor from the Notes list. */
async function openEditor({ savedBody, draftBody }: Partial<NoteBodies> = {}) {
  const { database } = await renderRoute('/notes');
  await screen.findByText(/No notes yet/);
  const record = { verseId: VERSE_ID, updatedAt: 0 };
  if (savedBody) await upsertNote(database, { ...record, id: 'id', body: savedBody });
  if (draftBody) await upsertNoteDraft(database, { ...record, body: draftBody });
  await pushEditor();
  return { database, readBodies: () => selectNoteBodies(database, VERSE_ID) };
}

async function pushEditor() {
  await act(() => router.push('/notes/94/6'));
  await screen.findByLabelText('Note');
  await advanceTime(100);
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getField = () => screen.getByLabelText('Note');
const typeText = (text: string) => fireEvent.changeText(getField(), text);

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(300);
}

async function pressBack() {
  await act(() => router.back());
  await advanceTime(100);
}

async function simulateFullDisk(database: Database) {
  for (const table of ['notes', 'note_drafts']) {
    await database.run(`
      CREATE TRIGGER refuse_${table} BEFORE INSERT ON ${table}
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  }
}

function showKeyboard(height: number) {
  return act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));
}

describe('editing', () => {
  test('counts characters as they are typed', async () => {
    await openEditor();

    await typeText('review');

    expect(screen.getByText('6 / 5,000')).toBeOnTheScreen();
  });

  test('cuts an over-long paste and says so', async () => {
    await openEditor();

    await typeText('a'.repeat(6000));

    expect(getField()).toHaveDisplayValue('a'.repeat(5000));
    expect(screen.getByText(/A note holds 5,000 characters/)).toBeOnTheScreen();
  });

  test('aligns Urdu to the right', async () => {
    await openEditor();

    await typeText('یاد رکھیں');

    expect(getField()).toHaveStyle({ textAlign: 'right' });
  });

  test('the verse gives way to the field when the keyboard leaves little room', async () => {
    await openEditor();
    await screen.findByText(/with hardship/);

    await showKeyboard(Dimensions.get('window').height - 300);

    expect(screen.queryByText(/with hardship/)).toBeNull();
  });
});

describe('saving and deleting', () => {
  test('Save stores the trimmed text and shows it in the list', async () => {
    const { readBodies } = await openEditor({ draftBody: 'earlier' });
    await typeText('  review\n');

    await pressButton('Save');

    expect(await readBodies()).toEqual({ savedBody: 'review', draftBody: null });
    expect(await screen.findByRole('button', { name: /94:6, Today, review/ })).toBeOnTheScreen();
  });

  test('saving blank text deletes the note only after confirmation', async () => {
    const { readBodies } = await openEditor({ savedBody: 'review' });
    await typeText(' ');

    await pressButton('Save');
    expect(await readBodies()).toMatchObject({ savedBody: 'review' });
    await pressButton('Delete note');

    expect(await readBodies()).toEqual({ savedBody: null, draftBody: null });
  });

  test('declining Delete keeps the note', async () => {
    const { readBodies } = await openEditor({ savedBody: 'review' });

    await pressButton('Delete');
    await pressButton('Keep editing');

    expect(await readBodies()).toMatchObject({ savedBody: 'review' });
  });

  test('a save on a full disk keeps the text and says why', async () => {
    const { database } = await openEditor();
    await simulateFullDisk(database);
    await typeText('unsaved');

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save the note: .* storage is full/)).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue('unsaved');
  });
});

describe('drafts', () => {
  test('a draft is written within 2 s', async () => {
    const { readBodies } = await openEditor();
    await typeText('unsaved');

    await advanceTime(2000);

    expect(await readBodies()).toEqual({ savedBody: null, draftBody: 'unsaved' });
    expect(screen.getByText('Draft saved · 7 / 5,000')).toBeOnTheScreen();
  });

  test('a draft is written at once when the app goes to the background', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener);
    const { readBodies } = await openEditor();
    await typeText('unsaved');

    await act(() => addEventListener.mock.lastCall[1]('background'));

    expect(await readBodies()).toMatchObject({ draftBody: 'unsaved' });
  });

  test('Back writes a draft, which the list shows', async () => {
    await openEditor();
    await typeText('unsaved');

    await pressBack();

    expect(await screen.findByRole('button', { name: /Draft, Today, unsaved/ })).toBeOnTheScreen();
  });

  test('a draft is restored in place of the saved note', async () => {
    await openEditor({ savedBody: 'saved', draftBody: 'unsaved' });

    expect(getField()).toHaveDisplayValue('unsaved');
    expect(screen.getByText(/Draft restored/)).toBeOnTheScreen();
  });

  test('text whose draft could not be written on Back can be reopened', async () => {
    const { database } = await openEditor();
    await simulateFullDisk(database);
    await typeText('unsaved');
    await pressBack();

    await pressButton('Reopen');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('unsaved');
  });

  test('Cancel discards changes only after confirmation', async () => {
    const { readBodies } = await openEditor({ savedBody: 'saved', draftBody: 'unsaved' });

    await pressButton('Cancel');
    expect(await readBodies()).toMatchObject({ draftBody: 'unsaved' });
    await pressButton('Discard changes');

    expect(await readBodies()).toEqual({ savedBody: 'saved', draftBody: null });
  });

  test('Cancel without changes closes at once', async () => {
    await openEditor({ savedBody: 'saved' });

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('an editor shows what a second editor above it saved', async () => {
    await openEditor({ savedBody: 'first' });
    await pushEditor();
    await typeText('second');

    await pressButton('Save');

    expect(getField()).toHaveDisplayValue('second');
  });
});
