// Package syncevents notifies a user's WebSockets of pushes and revoked sessions, on every server instance.
package syncevents

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"dayplate/api/internal/recordsync"
)

// subscription holds the pending events of one socket. Each channel has capacity 1 and events coalesce, so a slow
// client neither blocks a publisher nor accumulates a backlog.
type subscription struct {
	userID      uuid.UUID
	cursors     chan recordsync.Cursor
	revocations chan struct{}
}

// hub delivers events to the subscriptions of this instance.
type hub struct {
	mutex         sync.Mutex
	subscriptions map[uuid.UUID][]*subscription
}

func newHub() *hub {
	return &hub{subscriptions: map[uuid.UUID][]*subscription{}}
}

func (h *hub) addSubscription(userID uuid.UUID) *subscription {
	added := &subscription{userID: userID, cursors: make(chan recordsync.Cursor, 1), revocations: make(chan struct{}, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[userID] = append(h.subscriptions[userID], added)
	return added
}

func (h *hub) removeSubscription(removed *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.subscriptions[removed.userID], func(s *subscription) bool { return s == removed })
	if len(remaining) == 0 {
		delete(h.subscriptions, removed.userID)
	} else {
		h.subscriptions[removed.userID] = remaining
	}
}

func (h *hub) deliverEvent(published event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriber := range h.subscriptions[published.UserID] {
		if published.IsRevocation {
			subscriber.enqueueRevocation()
		} else {
			subscriber.enqueueCursor(published.Cursor)
		}
	}
}

func (s *subscription) enqueueRevocation() {
	select {
	case s.revocations <- struct{}{}:
	default:
	}
}

// enqueueCursor keeps the later of cursor and the pending one. The hub's mutex makes the caller the only sender, so
// the send cannot block.
func (s *subscription) enqueueCursor(cursor recordsync.Cursor) {
	select {
	case pending := <-s.cursors:
		if pending.Version > cursor.Version {
			cursor = pending
		}
	default:
	}
	s.cursors <- cursor
}
