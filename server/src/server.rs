use std::io;
use std::time::Duration;

use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::sync::oneshot;

use crate::routes::build_router;
use crate::state::AppState;

/// A paused audio stream holds its response open indefinitely, so the wait needs a limit.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);

/// Serves until SIGINT or SIGTERM, then lets requests in progress finish.
pub async fn serve(listener: TcpListener, state: AppState) -> io::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    if let Err(error) = state.search_index.clone().reload_snapshot().await {
        tracing::warn!("search is not ready: {:#}", anyhow::Error::new(error));
    }
    println!("Listening on http://{}", listener.local_addr()?);

    // Hashing every audio file takes seconds, so it starts before the first manifest request.
    let audio_library = state.audio_library.clone();
    tokio::spawn(async move { audio_library.list_entries().await });

    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!("cannot set TCP_NODELAY: {error}");
        }
    });
    let (shutdown_sender, shutdown_receiver) = oneshot::channel::<()>();
    let server = axum::serve(listener, build_router(state)).with_graceful_shutdown(async {
        shutdown_receiver.await.ok();
    });
    let shutdown_deadline = async {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        drop(shutdown_sender);
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        result = server => result,
        () = shutdown_deadline => Ok(()),
    }
}
