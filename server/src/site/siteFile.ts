import { isNode, LineCounter, parseDocument, type Document } from 'yaml';
import { siteSchema, type Site } from './siteSchema.js';

interface SiteIssue {
  path: PropertyKey[];
  message: string;
}

function findUnknownGroups(value: unknown, path: PropertyKey[], site: Site): SiteIssue[] {
  if (typeof value === 'string' && path.at(-2) === 'groupNames') {
    const isKnown = site.groups.some(group => group.name === value);
    return isKnown ? [] : [{ path, message: `"${value}" is not listed under groups` }];
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    findUnknownGroups(child, [...path, key], site),
  );
}

function findUnknownPolicies({ routing, policies }: Site): SiteIssue[] {
  const references = [
    ...routing.rules.map((rule, index) => ({
      name: rule.policy,
      path: ['routing', 'rules', index, 'policy'],
    })),
    { name: routing.fallbackPolicy, path: ['routing', 'fallbackPolicy'] },
  ];
  return references
    .filter(({ name }) => !Object.hasOwn(policies, name))
    .map(({ name, path }) => ({ path, message: `"${name}" is not listed under policies` }));
}

function findSiteIssues(input: unknown): SiteIssue[] {
  const { data: site, error } = siteSchema.safeParse(input);
  if (site) return [...findUnknownGroups(site, [], site), ...findUnknownPolicies(site)];
  return error.issues.map(issue => ({
    path: issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0] ?? ''] : issue.path,
    message: issue.message,
  }));
}

/** The offset of the node at `path`, or of its nearest existing ancestor. */
function findOffset(document: Document, path: PropertyKey[]): number {
  const node: unknown = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length === 0 ? 0 : findOffset(document, path.slice(0, -1));
}

/** Validates a site file and returns its content without defaults. Errors name their line. */
export function parseSiteFile(text: string): unknown {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false, merge: true });
  const formatError = (offset: number, message: string) =>
    `line ${Math.max(1, lineCounter.linePos(offset).line)}: ${message}`;

  const syntaxErrors = document.errors.map(error => formatError(error.pos[0], error.message));
  if (syntaxErrors.length > 0) throw new Error(`Invalid site file:\n${syntaxErrors.join('\n')}`);

  const input: unknown = document.toJS();
  const errors = findSiteIssues(input).map(({ path, message }) =>
    formatError(findOffset(document, path), `${path.join('.') || 'site'}: ${message}`),
  );
  if (errors.length > 0) throw new Error(`Invalid site file:\n${errors.join('\n')}`);
  return input;
}
