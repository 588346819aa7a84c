import { describe, expect, it, jest } from '@jest/globals';
import { getCalloutTitle } from '@/lib/callouts/title';
import { FAULTS, SimulatedPhone, VALID_FIELDS } from '../support/callout-simulation';

async function loadAfterRestart(phone) {
  phone.restartApp();
  await phone.repository.loadCallouts();
  return phone.state;
}

describe('a draft', () => {
  it('keeps its last change and photo label after a restart', async () => {
    const phone = new SimulatedPhone();
    const id = await phone.createDraft({ photoContents: ['ridge'] });
    const label = { caption: 'Loose mortar', tag: 'before' };
    await Promise.all([
      phone.drafts.saveFields(id, { ...VALID_FIELDS, comments: 'T' }),
      phone.drafts.labelPhoto(id, phone.state.callouts[0].photos[0].id, label),
      phone.drafts.saveFields(id, { ...VALID_FIELDS, comments: 'Tarp' }),
    ]);
    expect((await loadAfterRestart(phone)).callouts).toMatchObject([{ fields: { comments: 'Tarp' }, photos: [label] }]);
  });

  it('is stored under one versioned key of its author, with no URI', async () => {
    const phone = new SimulatedPhone('sam');
    const id = await phone.createDraft({ photoContents: ['ridge'] });
    expect([...phone.storage.values]).toEqual([[`callouts:sam:v1:${id}`, expect.not.stringContaining('file://')]]);
  });

  it('keeps a 21st photo out of its photos, for a retry', async () => {
    const phone = new SimulatedPhone();
    const id = await phone.createDraft({ photoContents: Array(20).fill('ridge') });
    await phone.addPhotos(id, ['valley']);
    expect(phone.repository.findCallout(id)).toMatchObject({ photos: { length: 20 }, pickedPhotos: { length: 1 } });
  });

  it('deletes the file of a removed photo', async () => {
    const phone = new SimulatedPhone();
    const id = await phone.createDraft({ photoContents: ['ridge', 'valley'] });
    await phone.drafts.removePhoto(id, phone.state.callouts[0].photos[0].id);
    expect(phone.listStoredPhotoUris().map((uri) => phone.files.files.get(uri))).toEqual(['valley']);
  });

  it('leaves no key or file when discarded', async () => {
    const phone = new SimulatedPhone();
    await phone.drafts.discardCallout(await phone.createDraft({ photoContents: ['ridge'] }));
    expect([phone.storage.values.size, phone.listStoredPhotoUris()]).toEqual([0, []]);
  });

  it('is reported as unsaved while storage refuses it', async () => {
    const phone = new SimulatedPhone();
    phone.isStorageFull = true;
    const id = await phone.createDraft();
    expect(phone.state.unsavedIds).toEqual([id]);
  });

  it('is stored by the next queue run once storage accepts it', async () => {
    const phone = new SimulatedPhone();
    phone.isStorageFull = true;
    const id = await phone.createDraft({ photoContents: ['ridge'] });
    phone.isStorageFull = false;
    await phone.queue.run();
    expect((await loadAfterRestart(phone)).callouts).toMatchObject([{ id, photos: [{}] }]);
  });

  it('keeps its photos when the session ends while the picker is open', async () => {
    const phone = new SimulatedPhone('sam');
    const id = await phone.createDraft({ photoContents: ['ridge'] });
    const { drafts, photoImporter } = phone;
    phone.switchEmployee('lea');
    await photoImporter.importPhotos(id, [phone.takePhoto('valley')]);
    await drafts.closePicker(id, { discardsIfEmpty: true });
    phone.switchEmployee('sam');
    await loadAfterRestart(phone);
    expect(phone.listPhotoContents(id)).toEqual(['ridge', 'valley']);
  });
});

describe.each([
  ['offline', false],
  ['timeout', false],
  ['rejection', true],
])('a callout submitted with the fault %s', (faultName, isEditable) => {
  async function submitWithFault() {
    const phone = new SimulatedPhone();
    phone.selectFault = () => FAULTS[faultName];
    return { phone, id: await phone.submitCallout() };
  }

  it(`${isEditable ? 'accepts' : 'ignores'} an edit`, async () => {
    const { phone, id } = await submitWithFault();
    await phone.drafts.saveFields(id, { ...VALID_FIELDS, urgent: true });
    expect(phone.state.callouts[0].fields.urgent).toBe(isEditable);
  });

  it(`${isEditable ? 'can' : 'cannot'} be discarded`, async () => {
    const { phone, id } = await submitWithFault();
    await phone.drafts.discardCallout(id);
    expect(phone.state.callouts).toHaveLength(isEditable ? 0 : 1);
  });
});

describe('loadCallouts', () => {
  it.each([
    ['malformed JSON', 'callouts:sam:v1:a', '{"id":'],
    ['an unknown shape', 'callouts:sam:v1:a', '{"id":"a"}'],
    ['a later version', 'callouts:sam:v2:a', '{}'],
  ])('counts and keeps a record with %s, and loads the others', async (_description, key, value) => {
    const phone = new SimulatedPhone('sam');
    const id = await phone.createDraft();
    phone.storage.values.set(key, value);
    const state = await loadAfterRestart(phone);
    await phone.queue.run();
    expect([state, phone.storage.values.get(key)]).toMatchObject([{ unreadableCount: 1, callouts: [{ id }] }, value]);
  });

  it.each(['getAllKeys', 'getItem'])('reads storage again after %s failed', async (methodName) => {
    const phone = new SimulatedPhone();
    const id = await phone.createDraft();
    jest.spyOn(phone.storage, methodName).mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await loadAfterRestart(phone);
    await phone.repository.loadCallouts();
    expect(phone.state).toMatchObject({ callouts: [{ id }], unreadableCount: 0 });
  });
});

describe('getCalloutTitle', () => {
  it.each([
    ['Six cracked tiles. Tarp fitted.', 'Six cracked tiles'],
    ['Gap of 2.5 cm\nSealed', 'Gap of 2.5 cm'],
    ['', 'Paul Mercier'],
    ['a'.repeat(81), `${'a'.repeat(80)}…`],
  ])('for comments %j returns %j', (comments, expectedTitle) => {
    expect(getCalloutTitle({ comments, clientName: 'Paul Mercier' })).toBe(expectedTitle);
  });
});
