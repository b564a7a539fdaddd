package routing

// turn is a move from a state into an edge.
type turn struct {
	state int32
	edge  edgeID
}

// pathTrie stores the forbidden paths by prefix. Each of its nodes is a state, which stands for the
// longest run of a car's last edges that begins a forbidden path, as in the Aho-Corasick algorithm.
type pathTrie struct {
	// paths is indexed by state.
	paths       []edgePath
	children    map[turn]int32
	isForbidden map[turn]bool
}

// buildStates returns states whose turns allow every path except those that contain a forbidden one.
func buildStates(roads *roadNetwork, forbiddenPaths []edgePath) []State {
	trie := pathTrie{children: map[turn]int32{}, isForbidden: map[turn]bool{}}
	for edge := range edgeID(2 * len(roads.segments)) {
		trie.paths = append(trie.paths, edgePath{edge})
	}
	for _, path := range forbiddenPaths {
		trie.insert(path)
	}

	states := make([]State, len(trie.paths))
	for index, path := range trie.paths {
		edge := path.getLast()
		state := State{Edge: edge, EndJunction: roads.getEndJunction(edge), Seconds: roads.getSeconds(edge)}
		for _, nextEdge := range roads.getNextEdges(edge) {
			if next, isLegal := trie.getNextState(path, nextEdge); isLegal {
				state.Next = append(state.Next, next)
			}
		}
		states[index] = state
	}
	return states
}

func (t *pathTrie) insert(forbidden edgePath) {
	state := int32(forbidden[0])
	for index := 1; index < len(forbidden)-1; index++ {
		move := turn{state, forbidden[index]}
		child, found := t.children[move]
		if !found {
			child = int32(len(t.paths))
			t.paths = append(t.paths, forbidden[:index+1])
			t.children[move] = child
		}
		state = child
	}
	t.isForbidden[turn{state, forbidden.getLast()}] = true
}

func (t *pathTrie) findState(path edgePath) (state int32, found bool) {
	state = int32(path[0])
	for _, edge := range path[1:] {
		if state, found = t.children[turn{state, edge}]; !found {
			return 0, false
		}
	}
	return state, true
}

// getNextState checks every suffix of path, shortest first, because restrictions can overlap.
func (t *pathTrie) getNextState(path edgePath, edge edgeID) (next int32, isLegal bool) {
	next = int32(edge)
	for start := len(path) - 1; start >= 0; start-- {
		state, found := t.findState(path[start:])
		if !found {
			continue
		}
		if t.isForbidden[turn{state, edge}] {
			return 0, false
		}
		if child, found := t.children[turn{state, edge}]; found {
			next = child
		}
	}
	return next, true
}
