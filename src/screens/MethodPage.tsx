import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Page } from '@/components/Page';
import { PageBody } from '@/components/PageBody';
import { Panel, Rule } from '@/components/Panel';
import { SourceRow } from '@/components/result/SourceRow';
import { ScaleBar } from '@/components/ScaleBar';
import { SectionHeading } from '@/components/SectionHeading';
import { standingIn } from '@/calc/engine/standing';
import { findMethod } from '@/calc/methods';
import type { Readings } from '@/domain/findings';
import { inUserUnits, type Display } from '@/format/display';
import {
  describeAccuracy,
  describeQuantity,
  explainLikely,
  methodTitle,
  rangeLegend,
  rangesByQuantity,
  type Ranges,
} from '@/format/methodText';
import { describeStanding } from '@/format/scaleText';
import { useToolCase } from '@/state/useToolCase';
import type { Tone } from '@/theme/palettes';
import type { TypeStep } from '@/theme/typography';
import { NotFoundPage } from './NotFoundPage';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <Panel>{children}</Panel>
    </>
  );
}

function Lines({
  lines,
  ...style
}: {
  lines: readonly string[];
  type?: TypeStep;
  tone?: Tone;
}): ReactElement[] {
  return lines.map((line) => (
    <AppText key={line} {...style}>
      {line}
    </AppText>
  ));
}

interface QuantityProps {
  ranges: Ranges;
  /** Of the case that the page was opened from. */
  runs: readonly Readings[];
  display: Display;
}

function QuantityRanges({ ranges, runs, display }: QuantityProps): ReactElement | null {
  const { bearing, elsewhere, standing } = standingIn(ranges, runs);
  if (bearing.length + elsewhere.length === 0) return null;
  const { limits, details } = describeQuantity(bearing, display);
  const others = describeQuantity(elsewhere, display).limits;
  const scale = standing && describeStanding(standing, ranges[0], display);
  return (
    <>
      <AppText type="strong">{ranges[0].label}</AppText>
      <Lines lines={limits} tone="brandInk" />
      {scale && (
        <>
          <AppText
            testID={`case-${ranges[0].key}`}
            tone={scale.limits.some(({ flagged }) => flagged) ? 'cautionText' : 'ink'}
          >
            {scale.reading}
          </AppText>
          <ScaleBar testID={`scale-${ranges[0].key}`} {...scale} />
        </>
      )}
      <Lines lines={details} type="label" tone="inkQuiet" />
      {others.length > 0 && <Lines lines={['Not in this case:', ...others]} type="label" tone="inkQuiet" />}
      <Rule />
    </>
  );
}

/** Drawn from the same data that raises the flags. */
export function MethodPage({ methodId, toolId }: { methodId: string; toolId?: string }): ReactElement {
  const { display, runs } = useToolCase(toolId);
  const method = findMethod(methodId);
  if (!method) return <NotFoundPage />;

  const { constraints, notes = [] } = method;
  const readings = runs.flatMap((run) => (run.method === method ? [run.readings] : []));
  const likely = explainLikely(method);
  const localised = (lines: readonly string[]): string[] => lines.map((line) => inUserUnits(line, display));
  return (
    <Page title={methodTitle(method)}>
      <PageBody>
        <Section title="What it estimates">
          <AppText>{method.estimates}</AppText>
        </Section>
        <Section title="Equation">
          <Lines lines={method.equations} type="strong" />
          <Rule />
          <Lines lines={method.symbols} type="label" tone="inkQuiet" />
        </Section>
        <Section title="Where it holds">
          {rangesByQuantity(method).map((ranges) => (
            <QuantityRanges key={ranges[0].label} ranges={ranges} runs={readings} display={display} />
          ))}
          <Lines lines={rangeLegend(method)} type="label" tone="inkQuiet" />
        </Section>
        <Section title="Constraints">
          <Lines lines={localised(constraints)} />
          <Lines lines={localised(notes)} tone="inkQuiet" />
        </Section>
        {likely.length > 0 && (
          <Section title="What “likely” means">
            <Lines lines={likely} />
          </Section>
        )}
        <Section title="Measured error">
          <Lines lines={describeAccuracy(method, display)} />
        </Section>
        <Section title="Citation">
          <AppText type="strong">{method.citation}</AppText>
          <AppText tone="inkQuiet">{method.linkNote}</AppText>
          <Rule />
          <SourceRow method={method} />
        </Section>
      </PageBody>
    </Page>
  );
}
