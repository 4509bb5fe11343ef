import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PipeDiagram } from '@/components/diagrams/PipeDiagram';
import { VesselDiagram } from '@/components/diagrams/VesselDiagram';
import { ChoiceRows } from '@/components/inputs/ChoiceRows';
import { Page, PageBody } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { OutputRow } from '@/components/result/OutputRow';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultPanel } from '@/components/result/ResultPanel';
import { ownsUnitChip } from '@/domain/resultUnits';
import type { ToolDef } from '@/domain/tools/types';
import { describeOutputs } from '@/format/outputText';
import { useKeyboardUp } from '@/lib/useKeyboardUp';
import { useTool } from '@/state/useTool';
import { GAP } from '@/theme/metrics';
import { HandOffButton } from './HandOffButton';
import { InputList } from './InputList';
import { ResultBar } from './ResultBar';
import { useFlagAnnouncements } from './useFlagAnnouncements';
import { useResultInView } from './useResultInView';

const DIAGRAMS = { vessel: VesselDiagram, pipe: PipeDiagram };

/** The one screen of every calculator, drawn from its definition. */
export function CalculatorPage({ tool }: { tool: ToolDef }): ReactElement {
  const open = useTool(tool);
  const { form, result, edit } = open;
  const isKeyboardUp = useKeyboardUp();
  const { isOffScreen, focus, showResult, onFrameLayout, onSummaryLayout, bodyProps, inputsProps } =
    useResultInView(isKeyboardUp);
  useFlagAnnouncements(result);

  const outputs = describeOutputs(form, result);
  const [main] = outputs;
  const Diagram = tool.diagram && DIAGRAMS[tool.diagram];
  const focusNext = (): void => focus.advance(form.inputs.map(({ key }) => key));

  return (
    <Page>
      <PageHeader title={tool.name} group={tool.group} />
      <View testID="calculator" style={styles.frame} onLayout={onFrameLayout}>
        <PageBody {...bodyProps}>
          <View testID="inputs" style={styles.inputs} {...inputsProps}>
            <ChoiceRows {...open} />
            <InputList open={open} focus={focus} />
            <HandOffButton open={open} outputs={outputs} />
          </View>
          <ResultPanel open={open} outputs={outputs} onSummaryLayout={onSummaryLayout}>
            {outputs.map((row) => (
              <OutputRow
                key={row.output.key}
                {...row}
                isMain={row === main}
                onEdit={ownsUnitChip(row.output, form.outputs) ? edit : undefined}
              />
            ))}
            {Diagram && <Diagram {...open} />}
          </ResultPanel>
          <ResultActions {...open} />
        </PageBody>
        {main && (isKeyboardUp || isOffScreen) && (
          <ResultBar
            result={result}
            main={main}
            onShowResult={showResult}
            onNext={isKeyboardUp ? focusNext : undefined}
          />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, inputs: { gap: GAP.tight } });
