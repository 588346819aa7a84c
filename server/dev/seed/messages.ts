import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { subMinutes } from 'date-fns';
import type { Context, RequestContext } from '../../src/context.ts';
import { markConversationRead, openConversation } from '../../src/modules/conversations/service.ts';
import { uploadMedia } from '../../src/modules/media/upload.ts';
import { sendMessage } from '../../src/modules/messages/send.ts';
import { drawRoof, uploadPicture } from './pictures.ts';
import { createActorContext, type SampleCompany, type SeedStep } from './sample-company.ts';

type EmployeeKey = keyof SampleCompany['employees'];

interface SampleMessage {
  from: EmployeeKey;
  minutesAgo: number;
  text?: string;
  upload?: (context: RequestContext) => Promise<string>;
}

interface SampleConversation {
  title?: string;
  members: [EmployeeKey, ...EmployeeKey[]];
  /** Members who have read it all. The others have read up to their own last message. */
  readers: EmployeeKey[];
  messages: SampleMessage[];
}

const HOUR = 60;
const DAY = 24 * HOUR;

const TILE_ORDER_CSV = `Item,Quantity
Clay tile (red),240
Ridge tile,18
Zinc valley (2 m),4
Underlay roll,2
`;

const CONVERSATIONS: SampleConversation[] = [
  {
    members: ['admin', 'manager'],
    readers: ['admin', 'manager'],
    messages: [
      { from: 'admin', minutesAgo: 5 * DAY, text: 'Noah starts with North. His account is ready.' },
      { from: 'manager', minutesAgo: 5 * DAY - 20, text: 'Thanks. I will book his harness training.' },
    ],
  },
  {
    members: ['sales', 'foreman'],
    readers: ['sales'],
    messages: [
      { from: 'sales', minutesAgo: 3 * DAY, text: 'Did you find the leak at the school? They want a quote.' },
      {
        from: 'foreman',
        minutesAgo: 3 * DAY - 35,
        text: 'Yes, the flashing around the roof hatch. Half a day for two.',
      },
      { from: 'sales', minutesAgo: 3 * DAY - 40, text: 'Perfect, I will send it tonight.' },
      { from: 'foreman', minutesAgo: 3 * DAY - 42, text: 'Good. Tell me when they sign.' },
    ],
  },
  {
    title: 'South crew',
    members: ['southManager', 'southForeman', 'southRoofer'],
    readers: ['southForeman', 'southRoofer'],
    messages: [
      { from: 'southManager', minutesAgo: DAY, text: 'The gatehouse needs your ID cards for the membrane inspection.' },
      { from: 'southForeman', minutesAgo: DAY - 12, text: 'Noted. Inès has the seam tester.' },
    ],
  },
  {
    members: ['manager', 'foreman'],
    readers: ['manager'],
    messages: [
      { from: 'foreman', minutesAgo: DAY + 2 * HOUR, text: 'We are short of ridge mortar. Can you order ten bags?' },
      { from: 'manager', minutesAgo: 3 * HOUR, text: 'They are at the depot, on the pallet by the gate.' },
    ],
  },
  {
    title: 'North crew',
    members: ['manager', 'foreman', 'roofer', 'apprentice'],
    readers: ['manager', 'roofer', 'apprentice'],
    messages: [
      { from: 'manager', minutesAgo: DAY + HOUR, text: 'Good work on the ridge. The client called to say thanks.' },
      { from: 'apprentice', minutesAgo: DAY + 50, text: 'Who has the van keys?' },
      { from: 'roofer', minutesAgo: DAY + 48, text: 'I do. I will pick you up at the depot.' },
      { from: 'manager', minutesAgo: 110, text: 'Wind picks up later. Let’s get the ridge closed first.' },
      { from: 'foreman', minutesAgo: 42, text: 'On it. Valley looks worse than the quote said.' },
      { from: 'foreman', minutesAgo: 41, upload: (context) => uploadPicture(context, drawRoof('clay')) },
      { from: 'manager', minutesAgo: 25, upload: uploadTileOrder },
      { from: 'foreman', minutesAgo: 24, text: 'Thanks, that’s what I needed.' },
      { from: 'roofer', minutesAgo: 8, text: 'Tarp is on the north side, tied down.' },
    ],
  },
];

export const seedMessages: SeedStep = async (context, { employees }) => {
  for (const conversation of CONVERSATIONS) await seedConversation(context, employees, conversation);
};

async function seedConversation(
  context: Context,
  employees: SampleCompany['employees'],
  { title, members, readers, messages }: SampleConversation,
): Promise<void> {
  const createContext = (key: EmployeeKey, minutesAgo = 0) => {
    const instant = subMinutes(context.clock.now(), minutesAgo);
    return createActorContext({ ...context, clock: { now: () => instant } }, employees[key]);
  };
  const memberIds = members.map((key) => employees[key].id);
  const { record: conversation } = await openConversation(createContext(members[0]), { memberIds, title });

  for (const { from, minutesAgo, text, upload } of messages) {
    const senderContext = createContext(from, minutesAgo);
    await sendMessage(senderContext, { conversationId: conversation.id, text, mediaId: await upload?.(senderContext) });
    await markConversationRead(senderContext, conversation.id);
  }
  for (const key of readers) await markConversationRead(createContext(key), conversation.id);
}

async function uploadTileOrder(context: RequestContext): Promise<string> {
  const filePath = path.join(tmpdir(), randomUUID());
  await writeFile(filePath, TILE_ORDER_CSV);
  const file = { path: filePath, name: 'Valley materials.csv', byteSize: Buffer.byteLength(TILE_ORDER_CSV) };
  const { record } = await uploadMedia(context, file, {});
  await rm(filePath);
  return record.id;
}
