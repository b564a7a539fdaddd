package routing

type queueEntry struct {
	priority float64
	state    int32
}

// stateQueue is a binary min-heap. container/heap would allocate on every push of the search's inner loop.
type stateQueue []queueEntry

func (q *stateQueue) push(entry queueEntry) {
	heap := append(*q, entry)
	for child := len(heap) - 1; child > 0; {
		parent := (child - 1) / 2
		if heap[parent].priority <= heap[child].priority {
			break
		}
		heap[parent], heap[child] = heap[child], heap[parent]
		child = parent
	}
	*q = heap
}

func (q *stateQueue) pop() queueEntry {
	heap, last := *q, len(*q)-1
	first := heap[0]
	heap[0] = heap[last]
	heap = heap[:last]
	for parent, child := 0, 1; child < last; parent, child = child, 2*child+1 {
		if child+1 < last && heap[child+1].priority < heap[child].priority {
			child++
		}
		if heap[parent].priority <= heap[child].priority {
			break
		}
		heap[parent], heap[child] = heap[child], heap[parent]
	}
	*q = heap
	return first
}
