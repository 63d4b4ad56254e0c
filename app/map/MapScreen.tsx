import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton, SkeletonList } from "@/components/Skeleton";
import { LocationBrowser } from "@/components/map/LocationBrowser";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { size } from "@/styles/tokens";

const MAP_SKELETON_HEIGHT = 380;

export function MapScreen() {
  const query = useApiQuery("/locations", {});
  if (query.data) return <LocationBrowser query={query} directory={query.data} />;

  const skeleton = (
    <>
      <Skeleton height={size.touchTarget} />
      <Skeleton height={size.control} />
      <Skeleton height={size.touchTarget} />
      <Skeleton height={MAP_SKELETON_HEIGHT} />
      <SkeletonList rowCount={1} />
    </>
  );
  return (
    <Screen queries={[query]}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
