import { Fragment, type ReactElement, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Page, PageBody } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { Panel, Rule } from '@/components/Panel';
import { SourceRow } from '@/components/result/SourceRow';
import { SectionHeading } from '@/components/SectionHeading';
import { findMethod } from '@/calc/methods';
import { inUserUnits } from '@/format/display';
import {
  describeAccuracy,
  describeRange,
  explainLikely,
  methodTitle,
  rangeLegend,
} from '@/format/methodText';
import { useDisplay } from '@/state/useDisplay';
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

/** Drawn from the same data that raises the flags. */
export function MethodPage({ methodId, toolId }: { methodId: string; toolId?: string }): ReactElement {
  const display = useDisplay(toolId);
  const method = findMethod(methodId);
  if (!method) return <NotFoundPage />;

  const { constraints, notes = [] } = method;
  const likely = explainLikely(method);
  const localised = (lines: readonly string[]): string[] => lines.map((line) => inUserUnits(line, display));
  return (
    <Page>
      <PageHeader title={methodTitle(method)} />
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
          {method.validity.map((range, index) => {
            const { label, limits, details } = describeRange(range, display);
            return (
              <Fragment key={index}>
                <AppText type="strong">{label}</AppText>
                <AppText tone="brandInk">{limits}</AppText>
                <Lines lines={details} type="label" tone="inkQuiet" />
                <Rule />
              </Fragment>
            );
          })}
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
