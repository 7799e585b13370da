import { useContent } from "../../hooks/useContent.js";
import { ListPage } from "../common/ListPage.js";
import { VideoCard } from "./elements/VideoCard.js";

const EMPTY = { icon: "play", title: "No video guides yet", text: "The Campus Map shows where everything is." };

export function VideosPage() {
  const { videos } = useContent();
  return <ListPage title="Video Guides" items={videos} show={video => <VideoCard video={video} />} empty={EMPTY} />;
}
