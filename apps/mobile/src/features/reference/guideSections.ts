const HEADING_PATTERN = /^#+\s+(.+)$/;
const BULLET_PATTERN = /^[-*•]\s+(.+)$/;

export interface GuideBlock {
  text: string;
  isBullet: boolean;
}

export interface GuideSection {
  heading: string;
  blocks: GuideBlock[];
}

export interface GuideOutline {
  /** The text above the first heading. */
  introduction: GuideBlock[];
  sections: GuideSection[];
}

/** In `body`, a line that starts with `## ` is a heading and one that starts with `- ` a bullet. */
export function parseGuideBody(body: string): GuideOutline {
  const outline: GuideOutline = { introduction: [], sections: [] };
  const lines = body.split('\n').map((line) => line.trim());
  for (const line of lines.filter(Boolean)) {
    const heading = HEADING_PATTERN.exec(line)?.[1];
    if (heading) {
      outline.sections.push({ heading, blocks: [] });
      continue;
    }
    const bulletText = BULLET_PATTERN.exec(line)?.[1];
    const blocks = outline.sections.at(-1)?.blocks ?? outline.introduction;
    blocks.push({ text: bulletText ?? line, isBullet: bulletText !== undefined });
  }
  return outline;
}
