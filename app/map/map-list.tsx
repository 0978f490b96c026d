import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIncrementalList } from '@/hooks/use-incremental-list';
import type { CourseMap, MapLesson } from '@/shared/contracts/courses';
import { LessonStop } from './lesson-stop';
import { getCurrentPosition, listMapRows } from './map-rows';
import { UnitHeader } from './unit-header';

const INITIAL_ROWS_FROM_CURRENT = 5;

interface MapListProps {
  course: CourseMap;
  onPick: (lesson: MapLesson) => void;
  onCurrentLessonLayout: ViewProps['onLayout'];
}

export function MapList({ course, onPick, onCurrentLessonLayout }: MapListProps) {
  const current = getCurrentPosition(course);
  const [expandedByIndex, setExpandedByIndex] = useState<Record<number, boolean>>({});
  const isExpanded = (unitIndex: number) => expandedByIndex[unitIndex] ?? unitIndex === current.unitIndex;
  const rows = listMapRows(course.units, isExpanded);
  const currentRowIndex = rows.findIndex(({ lesson }) => lesson === current.lesson);
  const renderedRows = useIncrementalList(rows, currentRowIndex + INITIAL_ROWS_FROM_CURRENT);

  return (
    <View>
      {renderedRows.map(({ unitIndex, unit, lesson }) =>
        lesson ? (
          <LessonStop
            key={lesson.id}
            unit={unit}
            lesson={lesson}
            subject={course.subject}
            onPress={() => onPick(lesson)}
            onLayout={lesson === current.lesson ? onCurrentLessonLayout : undefined}
          />
        ) : (
          <UnitHeader
            key={unitIndex}
            course={course}
            unit={unit}
            isCurrent={unitIndex === current.unitIndex}
            isExpanded={isExpanded(unitIndex)}
            onPress={() => setExpandedByIndex({ ...expandedByIndex, [unitIndex]: !isExpanded(unitIndex) })}
          />
        ),
      )}
    </View>
  );
}
