import { IconTile, Illustration, ListGroup, ListRow, Stack, Text, type IconName } from '../ui';

interface IntroductionProps {
  icon: IconName;
  title: string;
  message: string;
  points: { icon: IconName; title: string; subtitle: string }[];
}

/** Says what an import or an export does, before the first one. */
export function Introduction({ icon, title, message, points }: IntroductionProps) {
  return (
    <Stack gap="xl">
      <Stack gap="sm" align="center">
        <Illustration icon={icon} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Stack>
      <ListGroup>
        {points.map(({ icon: pointIcon, ...point }) => (
          <ListRow key={point.title} leading={<IconTile name={pointIcon} />} {...point} />
        ))}
      </ListGroup>
    </Stack>
  );
}
