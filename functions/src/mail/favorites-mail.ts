import type { Caption } from '@core/captions/describe-result';
import { type Finding, isMetricFinding, selectFindings } from '@core/findings/findings';
import { portalChoicesSchema } from '@core/portal/portal-choices';
import { isDateRangeFilter } from '@core/queries/date-filters';
import { filterListSchema } from '@core/queries/filters';
import { restoreFilters } from '@core/queries/pinned-filters';
import type { ResultHeader } from '@core/queries/results';
import { wordFinding } from '@core/wording/finding-wording';
import { getMemberId } from '@core/workspaces/workspaces';

import { getRenames } from '../alerts/stored-alerts';
import { queryFindings } from '../findings/query-findings';
import { getDatabase } from '../platform/firebase';
import { composeDashboardSection, createNotes } from './dashboard-section';
import type { Entry, Line, MailContent, Section } from './mail-content';
import { createResultDescriber, type Recipient } from './recipient';

/** Keeps the mail under the 102 kB beyond which Gmail cuts it off, together with its stop link. */
const MAX_DASHBOARDS = 10;

/** The member's favourites, and their global filter without fixed dates, which would make every mail the same. */
async function readPortalSettings({ member }: Recipient) {
  const memberId = getMemberId(member.workspaceId, member.userId);
  const database = getDatabase();
  const [choices, globalFilter] = await database.getAll(
    database.collection('portalChoices').doc(memberId),
    database.collection('globalFilters').doc(memberId),
  );
  // The member writes it directly, and the rules cannot check a filter.
  const filters = filterListSchema.catch([]).parse(globalFilter?.get('filters'));
  return {
    choices: portalChoicesSchema.parse(choices?.data() ?? {}),
    storedFilters: filters.filter((filter) => !isDateRangeFilter(filter) || filter.relative),
  };
}

function describeFindingEntry(
  finding: Finding,
  describeResult: (result: ResultHeader) => Caption,
  { wording }: Recipient,
): Entry {
  const { name, period, valueText, change, warning, sentence, related } = wordFinding(
    finding,
    wording.translator,
    wording.formatters,
  );
  const lines: Line[] = [];
  if (change)
    lines.push({
      highlight: { text: change.signedText, tone: change.tone },
      text: change.baseText,
      isMuted: true,
    });
  if (warning) lines.push({ highlight: { text: warning, tone: 'warning' } });
  lines.push({ text: sentence.text }, ...createNotes([related]));
  if (isMetricFinding(finding)) {
    // The label names the period.
    const applied = finding.chart.applied.filter((filter) => !isDateRangeFilter(filter));
    const { restriction, filters, notApplied } = describeResult({ ...finding.chart, applied });
    lines.push(...createNotes([restriction || applied.length > 0 ? filters : null, notApplied]));
  }
  return { label: `${name} · ${period}`, valueText, lines };
}

/** Null if the subscription has ended, or no favourite is published to the recipient. */
export async function composeFavoritesMail(recipient: Recipient): Promise<MailContent | null> {
  const { workspace, settings, context, messages } = recipient;
  if (!settings.schedule) return null;
  const { choices, storedFilters } = await readPortalSettings(recipient);
  const readableIds = choices.favoriteIds.length > 0 ? await context.authorizePortal(workspace.id) : [];
  const favorites = await Promise.all(
    choices.favoriteIds.filter((id) => readableIds.includes(id)).map(context.authorizeDashboard),
  );
  if (favorites.length === 0) return null;

  const dashboards = favorites.slice(0, MAX_DASHBOARDS).map(({ dashboard }) => dashboard);
  const omittedCount = favorites.length - dashboards.length;
  const notes = omittedCount > 0 ? [messages.formatOmitted(omittedCount)] : [];
  const title = messages.titles[settings.schedule.frequency];
  const stop = { topic: 'favorites' } as const;
  if (!workspace.mailShowsFigures) {
    const links = dashboards.map((dashboard) => ({
      title: dashboard.title,
      path: `dashboards/${dashboard.id}`,
      entries: [],
      notes: [],
    }));
    return { title, sections: links, notes: [...notes, messages.figuresHidden], stop };
  }

  const sources = favorites.flatMap((favorite) => favorite.sources);
  const renames = getRenames(sources);
  const filters = restoreFilters(storedFilters, renames, [...renames.keys()]);
  const describeResult = await createResultDescriber(recipient, sources);
  const { findings } = await queryFindings(
    { ...choices, workspaceId: workspace.id, filters, onlyFavorites: true },
    context,
  );
  const entries = selectFindings(findings, choices).map((finding) =>
    describeFindingEntry(finding, describeResult, recipient),
  );
  const sections: Section[] =
    entries.length > 0 ? [{ title: messages.findings, path: '', isWarning: true, entries, notes: [] }] : [];
  for (const dashboard of dashboards)
    sections.push(await composeDashboardSection(dashboard, filters, describeResult, recipient));
  return { title, sections, notes, stop };
}
