package main

import (
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"aplomb/server/internal/account"
	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
)

func init() {
	var input openapi.OfficerInput
	command := &cobra.Command{
		Use:     "create-supervisor",
		Short:   "Create a supervisor, who then invites the other officers from the app",
		Example: `  aplomb create-supervisor --email n.haddad@example.org --name "Nadia Haddad" --badge SUP-01`,
		Args:    cobra.NoArgs,
		RunE:    func(command *cobra.Command, _ []string) error { return runCreateSupervisor(command, input) },
	}
	command.Flags().StringVar(&input.Email, "email", "", "the supervisor's address at the identity provider")
	command.Flags().StringVar(&input.FullName, "name", "", "the full name that documents show")
	command.Flags().StringVar(&input.BadgeNo, "badge", "", "the badge number that documents show")
	for _, name := range []string{"email", "name", "badge"} {
		cobra.CheckErr(command.MarkFlagRequired(name))
	}
	rootCommand.AddCommand(command)
}

func runCreateSupervisor(command *cobra.Command, input openapi.OfficerInput) error {
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)

	input.ID, input.Role = uuid.New(), openapi.RoleSupervisor
	supervisor, err := account.NewService(db, time.Now).CreateOfficer(command.Context(), input)
	if err != nil {
		return err
	}
	command.Printf("Created supervisor %s, who can now sign in as %s.\n", supervisor.FullName, supervisor.Email)
	return nil
}
