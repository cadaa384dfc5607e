package openapi

// Record is implemented by the nine synced record types.
type Record interface {
	Revision() Revision
}

// Revision identifies one state of a record.
type Revision struct {
	ID        RecordID
	UpdatedAt Timestamp
}

func (r Preferences) Revision() Revision { return Revision{r.ID, r.UpdatedAt} }
func (r Goals) Revision() Revision       { return Revision{RecordID(r.ID), r.UpdatedAt} }
func (r Product) Revision() Revision     { return Revision{r.ID, r.UpdatedAt} }
func (r Recipe) Revision() Revision      { return Revision{r.ID, r.UpdatedAt} }
func (r Template) Revision() Revision    { return Revision{r.ID, r.UpdatedAt} }
func (r DiaryEntry) Revision() Revision  { return Revision{r.ID, r.UpdatedAt} }
func (r WaterEntry) Revision() Revision  { return Revision{r.ID, r.UpdatedAt} }
func (r Habit) Revision() Revision       { return Revision{r.ID, r.UpdatedAt} }
func (r HabitCheck) Revision() Revision  { return Revision{r.ID, r.UpdatedAt} }
