import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PipeDiagram } from '@/components/diagrams/PipeDiagram';
import { VesselDiagram } from '@/components/diagrams/VesselDiagram';
import { ChoiceRows } from '@/components/inputs/ChoiceRows';
import { Page, PageBody } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { OutputRows } from '@/components/result/OutputRows';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultPanel } from '@/components/result/ResultPanel';
import type { ToolDef } from '@/domain/toolDef';
import { useKeyboardUp } from '@/lib/useKeyboardUp';
import { GAP } from '@/theme/metrics';
import { FlagAnnouncer } from './FlagAnnouncer';
import { HandOffButton } from './HandOffButton';
import { InputList } from './InputList';
import { ResultBar } from './ResultBar';
import { useResultInView } from './useResultInView';

const DIAGRAMS = { vessel: VesselDiagram, pipe: PipeDiagram };

/** The one screen of every calculator, drawn from its definition. */
export function CalculatorPage({ tool }: { tool: ToolDef }): ReactElement {
  const isKeyboardUp = useKeyboardUp();
  const { isOffScreen, focus, showResult, onFrameLayout, onSummaryLayout, bodyProps, inputsProps } =
    useResultInView(isKeyboardUp);
  const hasBar = isKeyboardUp || isOffScreen;
  // Whichever of the bar and the panel the user is reading paints with the key.
  const panelTiming = hasBar ? 'deferred' : 'live';
  const Diagram = tool.diagram && DIAGRAMS[tool.diagram];
  const focusNext = (): void => focus.advance(tool.inputs.map(({ key }) => key));

  return (
    <Page>
      <PageHeader title={tool.name} group={tool.group} />
      <View style={styles.frame} onLayout={onFrameLayout}>
        <PageBody {...bodyProps}>
          <View style={styles.inputs} {...inputsProps}>
            <ChoiceRows />
            <InputList focus={focus} />
            <HandOffButton tool={tool} />
          </View>
          <ResultPanel timing={panelTiming} onSummaryLayout={onSummaryLayout}>
            <OutputRows main timing={panelTiming} />
            <OutputRows timing="deferred" />
            {Diagram && <Diagram />}
          </ResultPanel>
          <ResultActions />
        </PageBody>
        {hasBar && <ResultBar onShowResult={showResult} onNext={isKeyboardUp ? focusNext : undefined} />}
      </View>
      <FlagAnnouncer />
    </Page>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, inputs: { gap: GAP.tight } });
