import { useState, type ReactElement } from 'react';
import { ActionButton, GlyphButton, Row, Sheet, Txt } from '../../../components';
import { parseEmphasis, type Block } from '../../../data/markdown';

/** A unit runs to some thirty screens, so a reader on a short break needs a way to where they were. */
export function Outline({ blocks, onGo }: { blocks: Block[]; onGo: (index: number) => void }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const go = (index: number): void => {
    close();
    onGo(index);
  };
  return (
    <>
      <GlyphButton glyph="outline" label="目次" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="目次" onClose={close} actions={<ActionButton look="second" label="閉じる" onPress={close} />}>
          {blocks.map(
            (block, index) =>
              block.kind === 'heading' && (
                <Row key={index} onPress={() => go(index)}>
                  <Txt bold={block.level === 2} className={block.level === 2 ? 'pl-0' : 'pl-4'}>
                    {parseEmphasis(block.text).text}
                  </Txt>
                </Row>
              ),
          )}
        </Sheet>
      )}
    </>
  );
}
