package httpapi

// mapSlice converts each item. The result is never nil, so an empty list is encoded as [].
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// getOrZero returns the value of an optional parameter or property, or its zero value.
func getOrZero[Value any](optional *Value) Value {
	if optional == nil {
		var zero Value
		return zero
	}
	return *optional
}
