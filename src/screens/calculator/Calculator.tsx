import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PipeDiagram } from '@/components/diagrams/PipeDiagram';
import { VesselDiagram } from '@/components/diagrams/VesselDiagram';
import { ChoiceRows } from '@/components/inputs/ChoiceRows';
import { PageBody } from '@/components/Page';
import { Headline } from '@/components/result/Headline';
import { LimitScale } from '@/components/result/LimitScale';
import { OutputRows } from '@/components/result/OutputRows';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultPanel } from '@/components/result/ResultPanel';
import { useKeyboardUp } from '@/lib/useKeyboardUp';
import { useTool } from '@/state/toolResult';
import { GAP } from '@/theme/metrics';
import { FlagAnnouncer } from './FlagAnnouncer';
import { HandOffButton } from './HandOffButton';
import { fieldOrder, InputList } from './InputList';
import { ResultBar } from './ResultBar';
import { useResultInView } from './useResultInView';

const DIAGRAMS = { vessel: VesselDiagram, pipe: PipeDiagram };

/** The one screen of every calculator, drawn from its definition. */
export function Calculator(): ReactElement {
  const tool = useTool();
  const isKeyboardUp = useKeyboardUp();
  const { isOffScreen, focus, showResult, onFrameLayout, onSummaryLayout, bodyProps, inputsProps } =
    useResultInView(tool, isKeyboardUp);
  const Diagram = tool.diagram && DIAGRAMS[tool.diagram];
  const focusNext = (): void => focus.advance(fieldOrder(tool.inputs));

  return (
    <View style={styles.frame} onLayout={onFrameLayout}>
      <PageBody {...bodyProps}>
        <View style={styles.inputs} {...inputsProps}>
          <ChoiceRows />
          <InputList focus={focus} />
        </View>
        <ResultPanel
          headline={
            <>
              <Headline />
              <LimitScale />
            </>
          }
          onSummaryLayout={onSummaryLayout}
        >
          <OutputRows />
          {Diagram && <Diagram />}
        </ResultPanel>
        <HandOffButton tool={tool} />
        <ResultActions />
      </PageBody>
      {(isKeyboardUp || isOffScreen) && (
        <ResultBar onShowResult={showResult} onNext={isKeyboardUp ? focusNext : undefined} />
      )}
      <FlagAnnouncer />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, inputs: { gap: GAP.tight } });
