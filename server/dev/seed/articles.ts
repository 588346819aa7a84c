import { subDays } from 'date-fns';
import type { Context } from '../../src/context.ts';
import { confirmArticle } from '../../src/modules/articles/confirmations.ts';
import type { CreateArticleInput } from '../../src/modules/articles/schemas.ts';
import { createArticle } from '../../src/modules/articles/service.ts';
import type { TaskQueue } from '../../src/tasks/task.ts';
import { drawLadderSetup, drawTarpLayout, drawWindLimits } from './infographics.ts';
import { drawRoof, uploadPicture } from './pictures.ts';
import { createActorContext, type SampleEmployee, type SeedStep } from './sample-company.ts';

interface SampleArticle extends CreateArticleInput {
  ageInDays: number;
  coverSvg?: string;
  /** Shown at the end of the body. */
  figure?: { description: string; svg: string };
}

const ARTICLES: SampleArticle[] = [
  {
    section: 'news',
    ageInDays: 1,
    title: 'We won the town library roof',
    coverSvg: drawRoof('slate'),
    body: `The council has signed: **640 m² of natural slate**, our largest job this year.

The photo reports from last autumn’s storm repairs made the difference, so thank you to everyone who took the time.

- Scaffolding goes up the week before we start
- The library stays open, so the south path must stay clear
- Both crews will take turns`,
  },
  {
    section: 'news',
    ageInDays: 4,
    title: 'Harness inspection at the depot',
    coverSvg: drawRoof('evening'),
    body: `Bring your harness, lanyards and helmet to the depot before the end of the month. The yearly check takes ten minutes.

Anything that has held a fall is replaced on the spot, no questions asked.`,
  },
  {
    section: 'news',
    ageInDays: 12,
    title: 'Welcome, Noah',
    body: 'Noah Petit joins the North team after two years as a zinc worker in Grenoble. Say hello at the depot.',
  },
  {
    section: 'news',
    ageInDays: 0,
    isDraft: true,
    title: 'Summer closure dates',
    body: 'The depot closes for the first two weeks of August. One crew stays on call for leaks.',
  },
  {
    section: 'infographic',
    ageInDays: 20,
    title: 'Wind limits for work at height',
    coverSvg: drawWindLimits(),
    body: 'Work as usual under 30 km/h. From 40 km/h, stop the hoist, cover up and come down. The foreman can always stop earlier.',
  },
  {
    section: 'infographic',
    ageInDays: 45,
    title: 'Setting up a ladder',
    coverSvg: drawLadderSetup(),
    body: 'One metre out for every four up, one metre above the eaves, and tied at the top.',
  },
  {
    section: 'process',
    ageInDays: 6,
    requiresConfirmation: true,
    title: 'Leaving a roof open overnight',
    figure: { description: 'A tarp over the ridge, held by battens', svg: drawTarpLayout() },
    body: `Strip only what you can close the same day. When that is not possible, follow these steps.

## Before you leave

1. Check the site forecast on the job.
2. Lay the tarp **over the ridge** and one metre past the opening.
3. Screw a batten along every edge. Tiles and ropes are not enough.
4. Take a photo and send it as a callout.
5. Mark the roof as **open** on the job.

> While a roof is open, the crew and their manager are warned of rain or high wind a day ahead.`,
  },
  {
    section: 'process',
    ageInDays: 30,
    title: 'If you suspect asbestos',
    body: `Treat grey corrugated sheets, slates and flues from before 1997 as asbestos until a survey says otherwise.

## What to do

1. **Stop work.** Do not cut, drill, sweep or pressure-wash.
2. Keep everyone away from the area.
3. Send an urgent callout with a photo taken from a distance.
4. Call [your manager](tel:+33639980041) and wait for their answer.`,
  },
  {
    section: 'process',
    ageInDays: 60,
    title: 'After an accident on site',
    body: `Make the area safe first, then call for help. Never move someone who has fallen.

| Situation | Call |
|---|---|
| Fall, or someone hanging in a harness | [112](tel:112) |
| Minor injury | Your manager |
| Damage only | The office |

Write down what happened the same day, and keep any equipment involved.`,
  },
  {
    section: 'contact',
    ageInDays: 90,
    title: 'Office',
    body: 'Payroll, certificates and paperwork. Monday to Friday, 08:00–17:00.',
    phone: '+33 4 65 71 00 10',
    email: 'office@ridgecap.example',
  },
  {
    section: 'contact',
    ageInDays: 90,
    title: 'Emergency services',
    body: 'Give the site address first. It is at the top of the job.',
    phone: '112',
  },
  {
    section: 'contact',
    ageInDays: 90,
    title: 'Rhône Scaffolding',
    body: 'Changes and repairs to a scaffold. Never alter one yourself.',
    phone: '+33 4 65 71 00 42',
    email: 'planning@rhone-scaffolding.example',
  },
  {
    section: 'contact',
    ageInDays: 90,
    title: 'Tile and timber merchant',
    body: 'Trade counter from 06:30. Order before 15:00 for the next morning.',
    phone: '+33 4 65 71 00 77',
    email: 'counter@merchant.example',
  },
];

export const seedArticles: SeedStep = async (context, { employees }) => {
  const { manager, southManager, admin, roofer, southForeman, sales } = employees;
  for (const sample of ARTICLES) {
    const article = await publishSample(context, manager, sample);
    if (!article.requiresConfirmation) continue;
    for (const reader of [manager, southManager, admin, roofer, southForeman, sales]) {
      await confirmArticle(createActorContext(context, reader), article.id);
    }
  }
  // Old announcements would otherwise be e-mailed as unread on the first start.
  await context.database.updateTable('notifications').set({ read: true }).where('category', '=', 'news').execute();
};

async function publishSample(
  outerContext: Context,
  author: SampleEmployee,
  { ageInDays, coverSvg, figure, ...input }: SampleArticle,
) {
  const publishedAt = subDays(outerContext.clock.now(), ageInDays);
  // The announcement runs at once, so that its notifications have the date of the article.
  const taskQueue: TaskQueue = {
    ...outerContext.taskQueue,
    enqueue: (context, task, payload) => task.run(context, payload),
  };
  const context = createActorContext({ ...outerContext, clock: { now: () => publishedAt }, taskQueue }, author);
  const imageId = coverSvg && (await uploadPicture(context, coverSvg));
  const figureMarkdown = figure && `\n\n![${figure.description}](/media/${await uploadPicture(context, figure.svg)})`;
  const { record } = await createArticle(context, { ...input, imageId, body: input.body + (figureMarkdown ?? '') });
  return record;
}
