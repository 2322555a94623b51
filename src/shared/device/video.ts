/** A muted player that fills its parent and plays for as long as it is mounted. */
export interface VideoViewProps {
  /** An HLS playlist on a third-party host. No credential of the app may go with the request. */
  url: string;
  /** Called about twice a second while the player runs. */
  onProgress(positionSec: number): void;
  /** The stream cannot be played, or it ended. */
  onFailure(): void;
}
