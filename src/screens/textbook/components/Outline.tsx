import { Fragment, useState, type ReactElement } from 'react';
import { ActionButton, GlyphButton, Row, Sheet, Txt } from '../../../components';
import { parseEmphasis } from '../../../data/markdown';
import type { Section } from '../../../data/sections';
import { countMatches } from '../../../study/unitSearch';

interface Props {
  sections: Section[];
  currentIndex: number;
  /** Normalised search terms. Each section shows how often they occur in it. */
  words: readonly string[];
  onSelect: (blockIndex: number) => void;
}

/** A button that opens the unit's table of contents. */
export function Outline({ sections, currentIndex, words, onSelect }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const closeSheet = (): void => setOpen(false);
  const selectBlock = (blockIndex: number): void => {
    closeSheet();
    onSelect(blockIndex);
  };
  const renderSection = ({ title, startIndex, blocks }: Section, sectionIndex: number): ReactElement => {
    const matchCount = countMatches(blocks, words);
    return (
      <Fragment key={startIndex}>
        <Row
          detail={sectionIndex === currentIndex ? '表示中' : undefined}
          value={matchCount ? `${matchCount}か所` : undefined}
          onPress={() => selectBlock(startIndex)}
        >
          <Txt bold>{title}</Txt>
        </Row>
        {blocks.map(
          (block, offset) =>
            block.kind === 'heading' &&
            block.level === 3 && (
              <Row key={offset} onPress={() => selectBlock(startIndex + offset)}>
                <Txt className="pl-4">{parseEmphasis(block.text).text}</Txt>
              </Row>
            ),
        )}
      </Fragment>
    );
  };
  return (
    <>
      <GlyphButton glyph="outline" label="目次" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet
          title="目次"
          onClose={closeSheet}
          actions={<ActionButton look="second" label="閉じる" onPress={closeSheet} />}
        >
          {sections.map(renderSection)}
        </Sheet>
      )}
    </>
  );
}
